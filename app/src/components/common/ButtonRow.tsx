import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';

const MAX_ROW_FONT_SCALE = 1.3;

/** Gives each child an equal width. Stacks the children when the system text size is large. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();

  if (fontScale > MAX_ROW_FONT_SCALE) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cell: { flex: 1 },
}));
