import type { Drawer, Folder } from '@drawerful/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/common';
import { FolderDropTarget } from '../../components/import/FolderDropTarget';
import { getFolderAppearance } from '../../constants/folderAppearance';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { SidebarSelection } from './selection';
import { SidebarItem } from './SidebarItem';

interface SidebarDrawerProps {
  drawer: Drawer;
  folders: Folder[];
  selection: SidebarSelection;
  isInitiallyExpanded: boolean;
}

export function SidebarDrawer({
  drawer,
  folders,
  selection,
  isInitiallyExpanded,
}: SidebarDrawerProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const isSelected = selection.drawerId === drawer.id;
  const containsSelection = isSelected || folders.some(({ id }) => id === selection.folderId);

  useEffect(() => {
    if (containsSelection) setIsExpanded(true);
  }, [containsSelection]);

  return (
    <View>
      <View style={styles.drawerRow}>
        <SidebarItem
          label={drawer.name}
          icon="archive"
          isLocked={drawer.lockedTo !== null}
          isSelected={isSelected}
          destination={{ screen: 'Drawer', params: { drawerId: drawer.id } }}
          style={styles.drawerItem}
        />
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-right'}
          label={`${isExpanded ? 'Hide' : 'Show'} folders in ${drawer.name}`}
          color="textSecondary"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      </View>
      {isExpanded && (
        <View style={styles.folders}>
          {folders.map((folder) => (
            <FolderDropTarget key={folder.id} folder={folder}>
              <SidebarItem
                {...getFolderAppearance(folder)}
                label={folder.name}
                count={folder.documentCount}
                isLocked={folder.lockedTo !== null}
                isSelected={selection.routeName === 'Folder' && selection.folderId === folder.id}
                destination={{ screen: 'Folder', params: { folderId: folder.id } }}
              />
            </FolderDropTarget>
          ))}
        </View>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  drawerRow: { justifyContent: 'center' },
  drawerItem: { paddingRight: sizes.touchTarget },
  toggle: { position: 'absolute', right: 0 },
  folders: { paddingLeft: spacing.md },
}));
