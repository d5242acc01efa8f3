import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon } from '../common';

/** System fonts draw these characters as hairlines. */
const ARROW_ICONS: Partial<Record<string, { name: IconName; label: string }>> = {
  '↑': { name: 'arrow-up', label: 'Up arrow' },
  '↓': { name: 'arrow-down', label: 'Down arrow' },
  '←': { name: 'arrow-left', label: 'Left arrow' },
  '→': { name: 'arrow-right', label: 'Right arrow' },
};

export function KeyCap({ label }: { label: string }): ReactElement {
  const styles = useStyles(createStyles);
  const arrow = ARROW_ICONS[label];
  return (
    <View style={styles.keyCap}>
      {arrow ? (
        <Icon {...arrow} size={16} color="text" />
      ) : (
        <AppText variant="captionStrong" align="center">
          {label}
        </AppText>
      )}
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
