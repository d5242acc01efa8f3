import type { Cabinet } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { getFolderAppearance } from '../../constants/folderAppearance';
import { useCabinet } from '../../hooks/useCabinet';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Card, ErrorState, Notice, OptionRow, OptionsSkeleton } from '../common';
import { SensitiveBadge } from '../locks/SensitiveBadge';
import {
  type AllowLists,
  buildAllowLists,
  getAccessScope,
  listAllowedFolderIds,
} from './accessScope';

interface FolderChecklistProps {
  value: AllowLists;
  hasSensitiveAccess: boolean;
  error?: string;
  onChange(value: AllowLists): void;
}

function describeSelection(value: AllowLists): string {
  if (getAccessScope(value) === 'sendInOnly') return 'Check the folders they can see.';
  return value.allowedFolderIds === null
    ? 'Folders added to these drawers later are included.'
    : "Folders added later aren't included.";
}

export function FolderChecklist(props: FolderChecklistProps): ReactElement {
  const { data: cabinet, error, refetch } = useCabinet();
  if (!cabinet) return error ? <ErrorState error={error} onRetry={refetch} /> : <OptionsSkeleton />;
  return <DrawerChecklists {...props} cabinet={cabinet} />;
}

function DrawerChecklists({
  cabinet,
  value,
  hasSensitiveAccess,
  error,
  onChange,
}: FolderChecklistProps & { cabinet: Cabinet }): ReactElement {
  const styles = useStyles(createStyles);
  const selectedIds = listAllowedFolderIds(cabinet, value);

  function areSelected(folderIds: string[]): boolean {
    return folderIds.every((id) => selectedIds.includes(id));
  }

  function toggleFolders(folderIds: string[]): void {
    const otherIds = selectedIds.filter((id) => !folderIds.includes(id));
    const nextIds = areSelected(folderIds) ? otherIds : [...otherIds, ...folderIds];
    onChange(buildAllowLists(cabinet, nextIds));
  }

  return (
    <>
      {error ? (
        <Notice tone="error" message={error} />
      ) : (
        <AppText variant="small" color="textSecondary">
          {describeSelection(value)}
        </AppText>
      )}
      {cabinet.drawers.map((drawer) => {
        const folders = cabinet.folders.filter(({ drawerId }) => drawerId === drawer.id);
        if (folders.length === 0) return null;
        const folderIds = folders.map(({ id }) => id);
        return (
          <Card key={drawer.id} role="group" aria-label={drawer.name} style={styles.card}>
            <OptionRow
              multiple
              icon="archive"
              label={`All of ${drawer.name}`}
              selected={areSelected(folderIds)}
              onPress={() => toggleFolders(folderIds)}
            />
            {folders.map((folder) => {
              const isSelected = selectedIds.includes(folder.id);
              const isBlocked = isSelected && folder.sensitive && !hasSensitiveAccess;
              return (
                <OptionRow
                  key={folder.id}
                  {...getFolderAppearance(folder)}
                  multiple
                  label={folder.name}
                  description={isBlocked ? 'Hidden until Sensitive papers is on' : undefined}
                  trailing={folder.sensitive && <SensitiveBadge />}
                  selected={isSelected}
                  onPress={() => toggleFolders([folder.id])}
                />
              );
            })}
          </Card>
        );
      })}
    </>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { gap: spacing.xxs, padding: spacing.xs },
}));
