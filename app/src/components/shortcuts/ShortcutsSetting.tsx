import { useState, type ReactElement } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { SettingsGroup, SettingsRow } from '../common';
import { ShortcutsSheet } from './ShortcutsSheet';

export function ShortcutsSetting(): ReactElement | null {
  const { keyboard } = useDevice();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!keyboard) return null;

  return (
    <>
      <SettingsGroup title="Keyboard">
        <SettingsRow
          icon="keyboard"
          title="Keyboard shortcuts"
          subtitle="Search and sort without the mouse"
          onPress={() => setIsSheetVisible(true)}
        />
      </SettingsGroup>
      <ShortcutsSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
