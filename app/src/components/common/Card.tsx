import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles(createStyles);
  return <View {...viewProps} style={[styles.card, style]} />;
}

const createStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.small,
  },
}));
