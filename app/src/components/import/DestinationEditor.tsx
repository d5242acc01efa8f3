import type { Cabinet } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { BASKET_DESTINATION, resolveNames } from '../../services/import/destinations';
import type { Destination } from '../../services/import/importPlan';
import { Button, FieldLayout, OptionRow, SelectButton, Sheet } from '../common';
import { FolderOptions } from '../filing/FolderOptions';
import { describeDestination } from './describeDestination';
import { NewFolderSheet } from './NewFolderSheet';

interface DestinationEditorProps {
  destination: Destination;
  cabinet: Cabinet;
  onChange(destination: Destination): void;
}

export function DestinationEditor({
  destination,
  cabinet,
  onChange,
}: DestinationEditorProps): ReactElement {
  const canCreateFolders = useMember().role === 'owner';
  const [openSheet, setOpenSheet] = useState<'existing' | 'new' | null>(null);
  const { label, names } = describeDestination(destination, cabinet);
  const isExisting = destination.type === 'existing';

  function selectDestination(newDestination: Destination): void {
    onChange(newDestination);
    setOpenSheet(null);
  }

  return (
    <>
      <FieldLayout label="Goes to">
        <SelectButton
          label="Goes to"
          value={label}
          placeholder="Choose a folder"
          onPress={() => setOpenSheet('existing')}
        />
      </FieldLayout>
      {canCreateFolders && (
        <Button
          variant="secondary"
          icon={isExisting ? 'folder-plus' : 'pencil'}
          label={isExisting ? 'Use a new folder' : 'Change the names'}
          onPress={() => setOpenSheet('new')}
        />
      )}
      <Sheet
        visible={openSheet === 'existing'}
        title="Choose a folder"
        onClose={() => setOpenSheet(null)}
      >
        <OptionRow
          label="Filing Basket"
          icon="inbox"
          selected={isExisting && destination.folderId === null}
          onPress={() => selectDestination(BASKET_DESTINATION)}
        />
        <FolderOptions
          selectedFolderId={isExisting ? destination.folderId : null}
          onSelect={({ id }) => selectDestination({ type: 'existing', folderId: id })}
        />
      </Sheet>
      <NewFolderSheet
        isVisible={openSheet === 'new'}
        initialNames={{
          drawerName: names?.drawerName ?? cabinet.drawers[0]?.name ?? '',
          folderName: isExisting ? '' : destination.folderName,
        }}
        onSubmit={({ drawerName, folderName }) =>
          selectDestination(resolveNames(cabinet, drawerName, folderName))
        }
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
