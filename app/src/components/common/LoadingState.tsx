import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsLoadSlow } from '../../hooks/useIsLoadSlow';
import { defineStyles, useStyles } from '../../hooks/useStyles';

/** A spinner, for content whose shape is unknown. A list or a page uses `Skeleton` instead. */
export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const opacity = useIsLoadSlow() ? 1 : 0;
  return (
    <View style={[styles.container, { opacity }]}>
      <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
}));
