import type { Drawer, Folder } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { useCabinetActions } from '../../hooks/useCabinetActions';
import { useItemMenu } from '../../hooks/useItemMenu';
import { showSuccessToast } from '../../utils/toast';
import { EmptyState, Notice } from '../common';
import { NO_PAPERS_MESSAGE } from '../documents/typeFilters';
import { FolderDropTarget } from '../import/FolderDropTarget';
import { CardGrid } from './CardGrid';
import { FolderCard } from './FolderCard';
import { FolderMenu } from './FolderMenu';
import { LazyNameSheet } from './LazyNameSheet';

interface FolderListProps {
  drawer: Drawer;
  folders: Folder[];
}

export function FolderList({ drawer, folders }: FolderListProps): ReactElement {
  const navigation = useNavigation();
  const isOwner = useMember().role === 'owner';
  const actions = useCabinetActions();
  const { item: menuFolder, ...menu } = useItemMenu<Folder>();
  const [isAdding, setIsAdding] = useState(false);

  async function addFolder(name: string): Promise<void> {
    await actions.createFolder(drawer.id, name);
    showSuccessToast(`Added “${name}”`);
  }

  return (
    <>
      {drawer.documentCount === 0 && (
        <Notice tone="primary" icon="line-scan" message={NO_PAPERS_MESSAGE} />
      )}
      <CardGrid
        title="Folders"
        action={
          isOwner
            ? { label: 'Add folder', icon: 'plus', onPress: () => setIsAdding(true) }
            : undefined
        }
        items={folders}
        renderCard={(folder) => (
          <FolderDropTarget folder={folder}>
            <FolderCard
              folder={folder}
              isDrawerLocked={drawer.lockedTo !== null}
              onPress={() => navigation.navigate('Folder', { folderId: folder.id })}
              onMorePress={isOwner ? () => menu.open(folder) : undefined}
            />
          </FolderDropTarget>
        )}
      />
      {folders.length === 0 && (
        <EmptyState
          icon="folder-outline"
          title="No folders"
          hint={
            isOwner
              ? 'Add a folder to file papers here.'
              : 'Ask an owner if you need a folder here.'
          }
        />
      )}
      <LazyNameSheet
        visible={isAdding}
        title="New folder"
        submitLabel="Add"
        onSubmit={addFolder}
        onClose={() => setIsAdding(false)}
      />
      {menuFolder && <FolderMenu folder={menuFolder} visible={menu.isOpen} onClose={menu.close} />}
    </>
  );
}
