import { BASKET_FILTER } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCabinet } from '../../hooks/useCabinet';
import { OptionRow, Sheet } from '../common';
import { FolderOptions } from '../filing/FolderOptions';
import { FilterButton } from '../filters/FilterButton';
import { getLocationName } from './locationNames';

const DEFAULT_LABEL = 'Any folder';

interface FolderFilterProps {
  /** A folder's id or `BASKET_FILTER`. */
  folderId: string | undefined;
  onChange(folderId: string | undefined): void;
}

export function FolderFilter({ folderId, onChange }: FolderFilterProps): ReactElement {
  const { data: cabinet } = useCabinet();
  const [isOpen, setIsOpen] = useState(false);

  function getValueLabel(): string {
    if (folderId === undefined) return DEFAULT_LABEL;
    return getLocationName(cabinet, folderId === BASKET_FILTER ? null : folderId) ?? 'One folder';
  }

  function selectFolder(selectedId: string | undefined): void {
    setIsOpen(false);
    onChange(selectedId);
  }

  return (
    <>
      <FilterButton
        title="Folder"
        valueLabel={getValueLabel()}
        isActive={folderId !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Folder" onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Where to search">
          <OptionRow
            label={DEFAULT_LABEL}
            icon="file-cabinet"
            selected={folderId === undefined}
            onPress={() => selectFolder(undefined)}
          />
          <OptionRow
            label="Filing Basket"
            icon="inbox"
            selected={folderId === BASKET_FILTER}
            onPress={() => selectFolder(BASKET_FILTER)}
          />
        </View>
        {cabinet?.folders.length !== 0 && (
          <FolderOptions
            selectedFolderId={folderId ?? null}
            onSelect={({ id }) => selectFolder(id)}
          />
        )}
      </Sheet>
    </>
  );
}
