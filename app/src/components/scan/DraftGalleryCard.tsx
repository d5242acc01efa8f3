import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useScanStack } from '../../context/ScanStackContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { FileRefusedError } from '../../services/fileIntake';
import type { CaptureSource } from '../../services/scan/captureFiles';
import type { Draft } from '../../services/scan/draft';
import { joinDetails } from '../../utils/format';
import { showStorageError } from '../../utils/storageError';
import { showErrorToast } from '../../utils/toast';
import { ActionSheet, AppText, Button, Card, IconButton } from '../common';
import { describeFiles } from '../uploads/describeFiles';
import { DiscardDialog } from '../uploads/DiscardDialog';
import { PageGallery } from './PageGallery';

interface DraftGalleryCardProps {
  draft: Draft;
  documentNumber: number;
  /** The draft above this one, which it can be joined to. */
  previousDraftId?: string;
  /** What the Add page tile opens. */
  defaultSource: CaptureSource;
  onCapture(source: CaptureSource, draftId: string): void;
  onSelectPage(fileKey: string): void;
}

function showJoinError(error: unknown): void {
  if (error instanceof FileRefusedError) showErrorToast(error.message);
  else showStorageError();
}

export function DraftGalleryCard({
  draft,
  documentNumber,
  previousDraftId,
  defaultSource,
  onCapture,
  onSelectPage,
}: DraftGalleryCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const stack = useScanStack();
  const [overlay, setOverlay] = useState<'menu' | 'discard' | null>(null);
  const title = `Document ${documentNumber}`;

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {joinDetails([describeFiles(draft.files), draft.fields.name])}
          </AppText>
        </View>
        {previousDraftId !== undefined && (
          <Button
            compact
            variant="text"
            icon="call-merge"
            label="Join"
            aria-label={`Join to document ${documentNumber - 1}`}
            onPress={() => stack.joinDrafts(previousDraftId, draft.id).catch(showJoinError)}
          />
        )}
        <IconButton
          icon="dots-horizontal"
          label={`More actions for document ${documentNumber}`}
          onPress={() => setOverlay('menu')}
        />
      </View>
      <PageGallery
        files={draft.files}
        documentNumber={documentNumber}
        onSelectPage={onSelectPage}
        onAddPage={() => onCapture(defaultSource, draft.id)}
      />
      <ActionSheet
        visible={overlay === 'menu'}
        title={title}
        actions={[
          { label: 'Add photos', icon: 'image', onPress: () => onCapture('photos', draft.id) },
          { label: 'Add files', icon: 'upload', onPress: () => onCapture('files', draft.id) },
          {
            label: 'Discard',
            icon: 'delete',
            destructive: true,
            onPress: () => setOverlay('discard'),
          },
        ]}
        onClose={() => setOverlay(null)}
      />
      <DiscardDialog
        isVisible={overlay === 'discard'}
        title="Discard this document?"
        onDiscard={() => stack.discardDraft(draft.id)}
        onClose={() => setOverlay(null)}
      />
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
