import type { DocumentSummary } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFilingFolder } from '../../hooks/useFilingFolder';
import { Notice } from '../common';

/** Confirms the last filed document. A toast would cover the next document's page. */
export function FiledNotice({ document }: { document: DocumentSummary }): ReactElement {
  const navigation = useNavigation();
  const folder = useFilingFolder(document.folderId);
  return (
    <Notice
      tone="success"
      message={folder ? `Filed “${document.name}” in ${folder.label}` : `Filed “${document.name}”`}
      action={{
        label: 'Open',
        onPress: () => navigation.navigate('DocumentViewer', { documentId: document.id }),
      }}
    />
  );
}
