import type { Folder } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { getFolderAppearance } from '../../constants/folderAppearance';
import { formatCount, joinDetails } from '../../utils/format';
import { Badge, ContainerCard } from '../common';

interface FolderCardProps {
  folder: Folder;
  drawerName?: string;
  onPress(): void;
  onMorePress?(): void;
}

export function FolderCard({
  folder,
  drawerName,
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
      locked={folder.lockedTo !== null}
      badge={folder.sensitive && <Badge label="Sensitive" tone="neutral" />}
      onPress={onPress}
      onMorePress={onMorePress}
    />
  );
}
