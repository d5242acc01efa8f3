import type { Folder } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { getFolderAppearance } from '../../constants/folderAppearance';
import { formatCount, joinDetails } from '../../utils/format';
import { ContainerCard } from '../common';
import { LockIcon } from '../locks/LockIcon';
import { SensitiveBadge } from '../locks/SensitiveBadge';

interface FolderCardProps {
  folder: Folder;
  drawerName?: string;
  isDrawerLocked: boolean;
  onPress(): void;
  onMorePress?(): void;
}

export function FolderCard({
  folder,
  drawerName,
  isDrawerLocked,
  onPress,
  onMorePress,
}: FolderCardProps): ReactElement {
  const countText =
    folder.documentCount === 0 ? 'Empty' : formatCount(folder.documentCount, 'paper');
  return (
    <ContainerCard
      {...getFolderAppearance(folder)}
      title={folder.name}
      subtitle={joinDetails([drawerName, countText])}
      badges={
        <>
          <LockIcon
            hasOwnLock={folder.lockedTo !== null}
            lockedContainer={isDrawerLocked ? 'drawer' : undefined}
            size={16}
          />
          {folder.sensitive && <SensitiveBadge />}
        </>
      }
      onPress={onPress}
      onMorePress={onMorePress}
    />
  );
}
