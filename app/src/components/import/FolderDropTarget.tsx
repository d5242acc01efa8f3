import type { Folder } from '@drawerful/contract';
import type { PropsWithChildren, ReactElement } from 'react';
import { useBulkMove } from '../../context/BulkActionContext';
import { useDevice } from '../../context/DeviceContext';
import { useImport } from '../../context/ImportContext';

/** Imports the files, and moves the documents, that are dropped on `children`. */
export function FolderDropTarget({
  folder,
  children,
}: PropsWithChildren<{ folder: Folder }>): ReactElement {
  const { DropTarget } = useDevice().components;
  const { receiveEntries } = useImport();
  const moveDocuments = useBulkMove();
  return (
    <DropTarget
      onDropFiles={(entries) => receiveEntries(entries, { folderId: folder.id })}
      onDropDocuments={(documents) => {
        const outsideDocuments = documents.filter(({ folderId }) => folderId !== folder.id);
        if (outsideDocuments.length > 0) moveDocuments(outsideDocuments, folder);
      }}
    >
      {children}
    </DropTarget>
  );
}
