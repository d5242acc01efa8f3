import type { Cabinet, Drawer } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { useCabinetActions } from '../../hooks/useCabinetActions';
import { useItemMenu } from '../../hooks/useItemMenu';
import { formatCount, joinDetails } from '../../utils/format';
import { showSuccessToast } from '../../utils/toast';
import { ContainerCard, EmptyState } from '../common';
import { NO_PAPERS_MESSAGE } from '../documents/typeFilters';
import { LockIcon } from '../locks/LockIcon';
import { CardGrid } from './CardGrid';
import { ContainerMenu } from './ContainerMenu';
import { LazyNameSheet } from './LazyNameSheet';

function describeDrawer({ id, documentCount }: Drawer, { folders }: Cabinet): string {
  if (documentCount === 0) return NO_PAPERS_MESSAGE;
  const folderCount = folders.filter((folder) => folder.drawerId === id).length;
  return joinDetails([formatCount(documentCount, 'paper'), formatCount(folderCount, 'folder')]);
}

export function DrawerList({ cabinet }: { cabinet: Cabinet }): ReactElement {
  const navigation = useNavigation();
  const isOwner = useMember().role === 'owner';
  const actions = useCabinetActions();
  const { item: menuDrawer, ...menu } = useItemMenu<Drawer>();
  const [isAdding, setIsAdding] = useState(false);

  async function addDrawer(name: string): Promise<void> {
    await actions.createDrawer(name);
    showSuccessToast(`Added “${name}”`);
  }

  return (
    <>
      <CardGrid
        title="Drawers"
        action={
          isOwner
            ? { label: 'Add drawer', icon: 'plus', onPress: () => setIsAdding(true) }
            : undefined
        }
        items={cabinet.drawers}
        renderCard={(drawer) => (
          <ContainerCard
            icon="archive"
            title={drawer.name}
            subtitle={describeDrawer(drawer, cabinet)}
            badges={<LockIcon hasOwnLock={drawer.lockedTo !== null} size={16} />}
            onPress={() => navigation.navigate('Drawer', { drawerId: drawer.id })}
            onMorePress={isOwner ? () => menu.open(drawer) : undefined}
          />
        )}
      />
      {cabinet.drawers.length === 0 && (
        <EmptyState
          icon="archive-outline"
          title="No drawers"
          hint={
            isOwner
              ? 'Add a drawer to start filing.'
              : 'Tap Scan to send papers to the Filing Basket.'
          }
        />
      )}
      <LazyNameSheet
        visible={isAdding}
        title="New drawer"
        hint="It comes with ready-made folders, such as AP, AR and Taxes."
        submitLabel="Add"
        onSubmit={addDrawer}
        onClose={() => setIsAdding(false)}
      />
      {menuDrawer && (
        <ContainerMenu
          kind="drawer"
          container={menuDrawer}
          visible={menu.isOpen}
          onRename={(name) => actions.renameDrawer(menuDrawer.id, name)}
          onDelete={() => actions.deleteDrawer(menuDrawer.id)}
          onClose={menu.close}
        />
      )}
    </>
  );
}
