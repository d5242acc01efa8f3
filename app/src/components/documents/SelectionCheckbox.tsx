import type { PropsWithChildren, ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { IconName } from '../../constants/icons';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Icon, Touchable } from '../common';

const ICON_SIZE = 22;

interface SelectionCheckboxProps extends PropsWithChildren {
  label: string;
  checked: boolean | 'mixed';
  onPress(isShiftPressed: boolean): void;
}

function getIconName(checked: boolean | 'mixed'): IconName {
  if (checked === 'mixed') return 'minus-box';
  return checked ? 'checkbox-marked' : 'checkbox-blank-outline';
}

/** Only a mouse or keyboard event has modifier keys. */
function hasShiftModifier({ nativeEvent }: GestureResponderEvent): boolean {
  return 'shiftKey' in nativeEvent && nativeEvent.shiftKey === true;
}

export function SelectionCheckbox({
  label,
  checked,
  children,
  onPress,
}: SelectionCheckboxProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={(event) => onPress(hasShiftModifier(event))}
      style={styles.checkbox}
    >
      <Icon
        name={getIconName(checked)}
        size={ICON_SIZE}
        color={checked ? 'primary' : 'inputOutline'}
      />
      {children}
    </Touchable>
  );
}

const createStyles = defineStyles(({ radii, sizes }) => {
  const iconMargin = (sizes.touchTarget - ICON_SIZE) / 2;
  return {
    checkbox: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: iconMargin,
      paddingHorizontal: iconMargin,
      borderRadius: radii.lg,
      // A shift-click would otherwise also select the text of the rows in between.
      userSelect: 'none',
    },
  };
});
