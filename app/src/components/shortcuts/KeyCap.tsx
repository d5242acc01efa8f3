import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from '../common';

export function KeyCap({ label }: { label: string }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.keyCap}>
      <AppText variant="captionStrong" align="center">
        {label}
      </AppText>
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  keyCap: {
    minWidth: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: colors.page,
  },
}));
