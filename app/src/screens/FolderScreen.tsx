import type { ReactElement } from 'react';
import { hasErrorCode } from '../api/errors';
import { UnavailableState } from '../components/cabinet/UnavailableState';
import { Button, EmptyState, Header, IconButton, Screen } from '../components/common';
import type { Action } from '../components/common/action';
import { LazyDocumentList } from '../components/documents/LazyDocumentList';
import { TypeFilterChips } from '../components/documents/TypeFilterChips';
import { TYPE_FILTER_TEXTS } from '../components/documents/typeFilters';
import { ListDetailLayout } from '../components/layout/ListDetailLayout';
import { ScanButton } from '../components/layout/ScanButton';
import { AccessHeaderActions } from '../components/locks/AccessHeaderActions';
import { useCabinet } from '../hooks/useCabinet';
import { useDocumentList } from '../hooks/useDocumentList';
import { useDocumentSelection } from '../hooks/useDocumentSelection';
import { useLayout } from '../hooks/useLayout';
import { useListSort } from '../hooks/useListSort';
import { useListView } from '../hooks/useListView';
import { useRouteFilter } from '../hooks/useRouteFilter';
import { useScreenTitle } from '../hooks/useScreenTitle';
import type { RootScreenProps } from '../navigation/types';
import { formatCount, joinDetails } from '../utils/format';

export function FolderScreen({ navigation, route }: RootScreenProps<'Folder'>): ReactElement {
  const { folderId } = route.params;
  const { type = 'all' } = useRouteFilter();
  const { isWide } = useLayout();
  const { selectedDocumentId, closeDocument } = useDocumentSelection();
  const { view } = useListView();
  const [sort] = useListSort();
  const query = useDocumentList(folderId, type, sort);
  const { data: cabinet } = useCabinet();
  const folder = cabinet?.folders.find(({ id }) => id === folderId);
  const drawer = cabinet?.drawers.find(({ id }) => id === folder?.drawerId);
  const title = folder?.name ?? 'Folder';
  useScreenTitle(title);
  const expandsList = view !== 'rows' || folder?.documentCount === 0;
  const showsLabels = isWide && expandsList && selectedDocumentId === undefined;
  const hasTypeFilter = type !== 'all' || folder?.documentCount !== 0;
  const exportAction: Required<Action> = {
    icon: 'download',
    label: 'Export folder',
    onPress: () => navigation.navigate('Export', { folderId }),
  };

  const header = (
    <Header
      title={title}
      subtitle={folder && joinDetails([drawer?.name, formatCount(folder.documentCount, 'paper')])}
      actions={
        folder && (
          <>
            {showsLabels ? (
              <Button {...exportAction} compact variant="text" />
            ) : (
              <IconButton {...exportAction} color="primary" />
            )}
            <AccessHeaderActions
              item={{ ...folder, type: 'folder' }}
              hasInheritedLock={Boolean(drawer?.lockedTo)}
              showsLabels={showsLabels}
            />
          </>
        )
      }
      onBack={isWide ? undefined : navigation.goBack}
    />
  );

  if (hasErrorCode(query.error, 'forbidden')) {
    return (
      <Screen header={header}>
        <UnavailableState kind="folder" />
        <ScanButton />
      </Screen>
    );
  }

  const { emptyTitle, emptyHint } = TYPE_FILTER_TEXTS[type];
  return (
    <ListDetailLayout
      documentId={selectedDocumentId}
      expandsList={expandsList}
      onClose={closeDocument}
    >
      <Screen header={header}>
        {hasTypeFilter && (
          <TypeFilterChips
            value={type}
            onChange={(value) =>
              navigation.setParams({ type: value === 'all' ? undefined : value })
            }
          />
        )}
        <LazyDocumentList
          key={`${folderId} ${type}`}
          folderId={folderId}
          query={query}
          emptyState={<EmptyState icon="folder-open-outline" title={emptyTitle} hint={emptyHint} />}
        />
      </Screen>
    </ListDetailLayout>
  );
}
