import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Action } from './action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Omit<Action, 'icon'>;
  style?: StyleProp<ViewStyle>;
  onDismiss?(): void;
}

export function Notice({
  message,
  tone = 'info',
  icon,
  action,
  style,
  onDismiss,
}: NoticeProps): ReactElement {
  const styles = useStyles(createStyles);
  const { tints } = useTheme();
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tints[tone] }, style]}
    >
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'information'} size={20} color={tone} />
      <AppText variant="chip" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={tone} align="center">
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.lg,
  },
  message: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: spacing.ms },
  dismiss: { marginRight: -spacing.ms },
  action: {
    justifyContent: 'center',
    marginRight: -spacing.ms,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.lg,
  },
}));
