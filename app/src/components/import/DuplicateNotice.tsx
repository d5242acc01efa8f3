import type { Duplicate } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFilingFolder } from '../../hooks/useFilingFolder';
import type { RootNavigation } from '../../navigation/types';
import { Notice } from '../common';

export function DuplicateNotice({ duplicate }: { duplicate: Duplicate }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const folder = useFilingFolder(duplicate.folderId);
  const location =
    duplicate.folderId === null ? 'the Filing Basket' : (folder?.label ?? 'the cabinet');
  return (
    <Notice
      icon="content-copy"
      message={`Same file as “${duplicate.name}” in ${location}.`}
      action={{
        label: 'Open it',
        onPress: () => navigation.push('DocumentViewer', { documentId: duplicate.id }),
      }}
    />
  );
}
