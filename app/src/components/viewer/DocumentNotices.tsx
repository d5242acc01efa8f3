import type { DocumentDetail } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingUploads } from '../../hooks/usePendingUploads';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Notice } from '../common';
import { PendingUploads } from '../uploads/PendingUploads';
import { HoldNotice } from './HoldNotice';

const STATUS_MESSAGES: Partial<Record<DocumentDetail['status'], string>> = {
  uploading: 'Some pages of this paper are still being sent.',
  failed:
    'This paper is incomplete: some pages never arrived. Open Drawerful on the device that sent it, or use Add page.',
};

export function DocumentNotices({ document }: { document: DocumentDetail }): ReactElement | null {
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const pendingUploads = usePendingUploads({ documentId: document.id });
  const statusMessage = STATUS_MESSAGES[document.status];
  // Each file that arrives renews the hold, so an unfinished upload offers no Release.
  const holdReason = document.status === 'uploading' ? null : document.holdReason;
  if (isOnline && !statusMessage && !holdReason && pendingUploads.length === 0) return null;

  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message="You're offline. Some pages may not load."
        />
      )}
      {statusMessage !== undefined && (
        <Notice tone="warning" icon="alert" message={statusMessage} />
      )}
      {holdReason && <HoldNotice document={document} reason={holdReason} />}
      <PendingUploads documentId={document.id} />
    </ScrollView>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { flexGrow: 0, maxHeight: '35%' },
  content: { padding: spacing.sm, gap: spacing.sm },
}));
