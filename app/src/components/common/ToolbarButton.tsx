import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useTheme } from '../../context/ThemeContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_SIZE = 24;

export interface ToolbarButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: 'primary' | 'neutral' | 'error';
  /** Replaces the icon with a spinner. */
  isBusy?: boolean;
}

/** An icon above a caption. The toolbar sets its size through `style`. */
export function ToolbarButton({
  label,
  icon,
  color = 'primary',
  isBusy,
  style,
  ...touchableProps
}: ToolbarButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable {...touchableProps} aria-busy={isBusy} style={[styles.button, style]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} />}
      {!isBusy && icon && <Icon name={icon} size={ICON_SIZE} color={color} />}
      <AppText variant="captionStrong" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = defineStyles(({ radii, spacing }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md,
  },
  spinner: { height: ICON_SIZE },
}));
