import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUploadQueue } from '../../context/UploadQueueContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { findSkippableFile, type UploadJob } from '../../services/uploads/uploadJob';
import { showStorageError } from '../../utils/storageError';
import { Button } from '../common';
import { FolderPickerSheet } from '../filing/FolderPickerSheet';
import { DiscardDialog } from './DiscardDialog';
import { SavePagesButton } from './SavePagesButton';

export function FailedUploadActions({ job }: { job: UploadJob }): ReactElement {
  const styles = useStyles(createStyles);
  const queue = useUploadQueue();
  const [overlay, setOverlay] = useState<'discard' | 'folder' | null>(null);

  function redirectJob(folderId: string | null): void {
    queue.redirectJob(job.localId, folderId).catch(showStorageError);
  }

  return (
    <View style={styles.actions}>
      {job.failure?.kind === 'destination' && (
        <>
          <Button compact label="Choose a folder" onPress={() => setOverlay('folder')} />
          <Button
            compact
            variant="secondary"
            label="Send to Filing Basket"
            onPress={() => redirectJob(null)}
          />
        </>
      )}
      {findSkippableFile(job) && (
        <Button
          compact
          label="Send the other pages"
          style={styles.wideButton}
          onPress={() => queue.skipRefusedFile(job.localId).catch(showStorageError)}
        />
      )}
      <Button
        compact
        variant="secondary"
        icon="refresh"
        label="Retry"
        onPress={() => queue.retryJob(job.localId).catch(showStorageError)}
      />
      <SavePagesButton job={job} />
      <Button compact variant="dangerText" label="Discard" onPress={() => setOverlay('discard')} />
      <FolderPickerSheet
        isVisible={overlay === 'folder'}
        selectedFolderId={null}
        onSelect={({ id }) => redirectJob(id)}
        onClose={() => setOverlay(null)}
      />
      <DiscardDialog
        isVisible={overlay === 'discard'}
        title="Discard these pages?"
        onDiscard={() => queue.discardJob(job.localId)}
        onClose={() => setOverlay(null)}
      />
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  wideButton: { flexBasis: '100%' },
}));
