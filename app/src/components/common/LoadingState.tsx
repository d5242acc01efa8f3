import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
}));
