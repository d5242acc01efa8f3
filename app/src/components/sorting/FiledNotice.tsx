import type { DocumentSummary } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCabinet } from '../../hooks/useCabinet';
import { useFilingFolder } from '../../hooks/useFilingFolder';
import { useHasSensitiveAccess } from '../../hooks/useHasSensitiveAccess';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Notice } from '../common';
import { findLockedContainer } from '../locks/lockableItem';

interface FiledNoticeProps {
  document: DocumentSummary;
  onUndo(): void;
}

/** Confirms the last filed document. A toast would cover the next document's page. */
export function FiledNotice({ document, onUndo }: FiledNoticeProps): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { data: cabinet } = useCabinet();
  const folder = useFilingFolder(document.folderId);
  const hasSensitiveAccess = useHasSensitiveAccess();
  // Leaving a lock needs the viewer's confirmation, and clearing the mark needs sensitive access.
  const canUndo =
    !findLockedContainer(cabinet, document.folderId) && (hasSensitiveAccess || !document.sensitive);
  const openAction = {
    label: 'Open',
    onPress: () => navigation.navigate('DocumentViewer', { documentId: document.id }),
  };

  return (
    <Notice
      tone="success"
      message={folder ? `Filed “${document.name}” in ${folder.label}` : `Filed “${document.name}”`}
      action={canUndo ? { label: 'Undo', onPress: onUndo } : openAction}
      style={styles.notice}
    />
  );
}

const createStyles = defineStyles(() => ({
  notice: { maxWidth: '100%' },
}));
