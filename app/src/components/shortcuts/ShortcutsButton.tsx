import { useState, type ReactElement } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useLayout } from '../../hooks/useLayout';
import { IconButton } from '../common';
import { ShortcutsSheet } from './ShortcutsSheet';

/** For a screen whose focus is in a text field, where "?" is typed as text. */
export function ShortcutsButton(): ReactElement | null {
  const { keyboard } = useDevice();
  const { isWide } = useLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!keyboard || !isWide) return null;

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
