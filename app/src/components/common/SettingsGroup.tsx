import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';

/** A captioned group of rows in a scrolling `Screen`. On a phone it extends to the screen's edges. */
export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const styles = useStyles(createStyles);
  const isEdgeToEdge = useWindowDimensions().width <= sizes.contentWidth;

  return (
    <View style={[styles.group, isEdgeToEdge && styles.edgeToEdge]}>
      {title ? (
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[styles.rows, !isEdgeToEdge && styles.rounded]}>
        {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  group: { gap: spacing.sm, marginBottom: spacing.sm },
  edgeToEdge: { marginHorizontal: -spacing.md },
  title: { paddingHorizontal: spacing.md },
  // The background shows through the gaps as dividers.
  rows: { gap: 1, backgroundColor: colors.border },
  rounded: { overflow: 'hidden', borderRadius: radii.lg },
  row: { backgroundColor: colors.card },
}));
