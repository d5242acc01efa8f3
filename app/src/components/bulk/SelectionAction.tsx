import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useTheme } from '../../context/ThemeContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon, Touchable } from '../common';

const ICON_SIZE = 24;

interface SelectionActionProps {
  label: string;
  icon: IconName;
  color?: 'primary' | 'error';
  isBusy?: boolean;
  disabled: boolean;
  onPress(): void;
}

/** Sized by its label, so that six fit on a 320-point screen. */
export function SelectionAction({
  label,
  icon,
  color = 'primary',
  isBusy,
  disabled,
  onPress,
}: SelectionActionProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable aria-busy={isBusy} disabled={disabled} style={styles.action} onPress={onPress}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={color} />
      )}
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = defineStyles(({ radii, sizes, spacing }) => ({
  action: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: 112,
    minHeight: sizes.tabBarHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md,
  },
  spinner: { height: ICON_SIZE },
}));
