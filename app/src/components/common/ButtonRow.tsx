import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';

const MAX_ROW_FONT_SCALE = 1.3;
const MIN_END_ALIGNED_WIDTH = 160;

interface ButtonRowProps extends PropsWithChildren {
  /** `fill` shares the width equally; `end` keeps each child at its content width. */
  align?: 'fill' | 'end';
}

/** Stacks the children instead when the system text size is large. */
export function ButtonRow({ align = 'fill', children }: ButtonRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();

  if (fontScale > MAX_ROW_FONT_SCALE) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles[align]}>{child}</View>)}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  fill: { flex: 1 },
  end: { flexShrink: 1, minWidth: MIN_END_ALIGNED_WIDTH },
}));
