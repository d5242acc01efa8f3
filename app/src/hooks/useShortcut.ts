import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useDevice } from '../context/DeviceContext';
import type { KeyPress } from '../device/keyboard';
import { useCharacterShortcuts } from './useCharacterShortcuts';

interface ShortcutOptions {
  isEnabled?: boolean;
  /** Also fires while a text field has the focus. */
  firesInTextFields?: boolean;
  /** Also fires on auto-repeat. */
  firesOnRepeat?: boolean;
}

/** Calls `onPress` when `key` (see `KeyPress`) is pressed while the enclosing screen is focused. */
export function useShortcut(
  key: string,
  onPress: (keyPress: KeyPress) => void,
  { isEnabled = true, firesInTextFields = false, firesOnRepeat = false }: ShortcutOptions = {},
): void {
  const { keyboard } = useDevice();
  const screenNavigation = useContext(NavigationContext);
  const characterShortcuts = useCharacterShortcuts();
  const isActive = isEnabled && (key.length > 1 || characterShortcuts.isEnabled);

  const handleKeyPress = useEffectEvent((keyPress: KeyPress): boolean => {
    if (keyPress.key !== key || (keyPress.isInTextField && !firesInTextFields)) return false;
    if (screenNavigation && !screenNavigation.isFocused()) return false;
    if (firesOnRepeat || !keyPress.isRepeat) onPress(keyPress);
    return true;
  });

  useEffect(() => {
    if (isActive) return keyboard?.subscribe(handleKeyPress);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [keyboard, isActive]);
}
