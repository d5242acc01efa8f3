import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const styles = useStyles(createStyles);
  const { tints } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <AppText variant="captionStrong" color={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ radii, spacing }) => ({
  // Keeps the badge at its content width inside a column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
}));
