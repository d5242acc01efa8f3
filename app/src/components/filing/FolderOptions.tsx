import { normalizeText, type Cabinet, type Drawer, type Folder } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getFolderAppearance } from '../../constants/folderAppearance';
import { useCabinet } from '../../hooks/useCabinet';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import {
  EmptyState,
  ErrorState,
  OptionRow,
  OptionsSkeleton,
  SearchBar,
  SectionHeading,
} from '../common';
import { findLockedContainer } from '../locks/lockableItem';
import { LockIcon } from '../locks/LockIcon';
import { SensitiveBadge } from '../locks/SensitiveBadge';

interface FolderOptionsProps {
  selectedFolderId: string | null;
  onSelect(folder: Folder): void;
}

function groupMatchingFolders(
  cabinet: Cabinet,
  query: string,
): { drawer: Drawer; folders: Folder[] }[] {
  const normalizedQuery = normalizeText(query).toLowerCase();
  const matches = cabinet.folders.filter(({ name }) =>
    name.toLowerCase().includes(normalizedQuery),
  );
  return cabinet.drawers
    .map((drawer) => ({
      drawer,
      folders: matches.filter(({ drawerId }) => drawerId === drawer.id),
    }))
    .filter(({ folders }) => folders.length > 0);
}

/** The visible folders by drawer, under a filter field. */
export function FolderOptions({ selectedFolderId, onSelect }: FolderOptionsProps): ReactElement {
  const styles = useStyles(createStyles);
  const { data: cabinet, error, refetch } = useCabinet();
  const [query, setQuery] = useState('');

  if (!cabinet) return error ? <ErrorState error={error} onRetry={refetch} /> : <OptionsSkeleton />;
  if (cabinet.folders.length === 0) {
    return (
      <EmptyState
        icon="folder-outline"
        title="No folders to choose from"
        hint="Send the paper to the Filing Basket, and a colleague will file it."
      />
    );
  }

  const groups = groupMatchingFolders(cabinet, query);

  function selectOnlyMatch(): void {
    const [firstMatch, secondMatch] = groups.flatMap(({ folders }) => folders);
    if (firstMatch && !secondMatch) onSelect(firstMatch);
  }

  return (
    <View style={styles.container}>
      <SearchBar
        label="Find a folder"
        placeholder="Find a folder"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={selectOnlyMatch}
      />
      {groups.length === 0 && (
        <EmptyState
          icon="folder-outline"
          title="No folder has that name"
          hint="Try fewer letters."
        />
      )}
      <View role="radiogroup" aria-label="Folders" style={styles.container}>
        {groups.map(({ drawer, folders }) => (
          <View key={drawer.id} role="group" aria-label={drawer.name}>
            {cabinet.drawers.length > 1 && <SectionHeading title={drawer.name} />}
            {folders.map((folder) => (
              <OptionRow
                key={folder.id}
                {...getFolderAppearance(folder)}
                label={folder.name}
                selected={folder.id === selectedFolderId}
                trailing={
                  <>
                    <LockIcon
                      hasOwnLock={folder.lockedTo !== null}
                      lockedContainer={findLockedContainer(cabinet, folder.id)}
                    />
                    {folder.sensitive && <SensitiveBadge />}
                  </>
                }
                onPress={() => onSelect(folder)}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { gap: spacing.sm },
}));
