import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCabinet } from '../../hooks/useCabinet';
import { IconTile, OptionRow, SelectButton, Sheet } from '../common';
import { FolderOptions } from '../filing/FolderOptions';
import { getScopeAppearance, type ExportScope } from './exportScope';

const TILE_SIZE = 32;

interface ExportScopeFieldProps {
  label: string;
  scope: ExportScope;
  onChange(scope: ExportScope): void;
}

export function ExportScopeField({ label, scope, onChange }: ExportScopeFieldProps): ReactElement {
  const { data: cabinet } = useCabinet();
  const [isOpen, setIsOpen] = useState(false);
  const appearance = getScopeAppearance(cabinet, scope);

  function selectScope(selectedScope: ExportScope): void {
    setIsOpen(false);
    onChange(selectedScope);
  }

  return (
    <>
      <SelectButton
        label={label}
        value={appearance.label}
        placeholder="Choose"
        leading={<IconTile icon={appearance.icon} tone={appearance.tone} size={TILE_SIZE} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Cabinet or drawer">
          <OptionRow
            {...getScopeAppearance(cabinet, {})}
            description="Every drawer and the Filing Basket"
            selected={!scope.drawerId && !scope.folderId}
            onPress={() => selectScope({})}
          />
          {cabinet?.drawers.map(({ id }) => (
            <OptionRow
              key={id}
              {...getScopeAppearance(cabinet, { drawerId: id })}
              description="Every folder in this drawer"
              selected={id === scope.drawerId}
              onPress={() => selectScope({ drawerId: id })}
            />
          ))}
        </View>
        {cabinet?.folders.length !== 0 && (
          <FolderOptions
            selectedFolderId={scope.folderId ?? null}
            onSelect={({ id }) => selectScope({ folderId: id })}
          />
        )}
      </Sheet>
    </>
  );
}
