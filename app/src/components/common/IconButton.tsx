import type { ReactElement } from 'react';
import type { IconName } from '../../constants/icons';
import type { ColorName } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'disabled' | 'style'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  filled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  filled,
  disabled,
  style,
  onPress,
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, filled && styles.filled, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const createStyles = defineStyles(({ radii, tints }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  filled: { backgroundColor: tints.neutral },
}));
