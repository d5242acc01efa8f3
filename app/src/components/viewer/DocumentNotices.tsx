import type { DocumentDetail } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useDuplicate } from '../../hooks/useDuplicate';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingUploads } from '../../hooks/usePendingUploads';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Notice } from '../common';
import { DuplicateNotice } from '../import/DuplicateNotice';
import { PendingUploads } from '../uploads/PendingUploads';
import { HoldNotice } from './HoldNotice';
import { IncompleteNotice } from './IncompleteNotice';

export function DocumentNotices({ document }: { document: DocumentDetail }): ReactElement | null {
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const pendingUploads = usePendingUploads({ documentId: document.id });
  const duplicate = useDuplicate(document);
  const isComplete = document.status === 'basket' || document.status === 'filed';
  // Each file that arrives renews the hold, so an unfinished upload offers no Release.
  const holdReason = document.status === 'uploading' ? null : document.holdReason;
  if (isOnline && isComplete && !holdReason && !duplicate && pendingUploads.length === 0)
    return null;

  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message="You're offline. Some pages may not load."
        />
      )}
      {document.status === 'uploading' && (
        <Notice
          tone="warning"
          icon="alert"
          message="Some pages of this paper are still being sent."
        />
      )}
      {document.status === 'failed' && <IncompleteNotice document={document} />}
      {holdReason && <HoldNotice document={document} reason={holdReason} />}
      {duplicate && <DuplicateNotice duplicate={duplicate} />}
      <PendingUploads documentId={document.id} />
    </ScrollView>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { flexGrow: 0, maxHeight: '35%' },
  content: { padding: spacing.sm, gap: spacing.sm },
}));
