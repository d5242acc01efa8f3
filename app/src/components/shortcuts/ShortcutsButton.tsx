import { useState, type ReactElement } from 'react';
import { useHasKeyboard } from '../../hooks/useHasKeyboard';
import { IconButton } from '../common';
import { ShortcutsSheet } from './ShortcutsSheet';

/** For a screen whose focus is in a text field, where "?" is typed as text. */
export function ShortcutsButton(): ReactElement | null {
  const hasKeyboard = useHasKeyboard();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!hasKeyboard) return null;

  return (
    <>
      <IconButton
        icon="keyboard"
        label="Keyboard shortcuts"
        onPress={() => setIsSheetVisible(true)}
      />
      <ShortcutsSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
