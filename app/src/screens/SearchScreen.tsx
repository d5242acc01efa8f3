import { MAX_SEARCH_LENGTH } from '@drawerful/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Header, Screen, SearchBar } from '../components/common';
import { ListDetailLayout } from '../components/layout/ListDetailLayout';
import { RecentSearches } from '../components/search/RecentSearches';
import { SearchResultList } from '../components/search/SearchResultList';
import { useDocumentSelection } from '../hooks/useDocumentSelection';
import { useLayout } from '../hooks/useLayout';
import { useSearchHistory } from '../hooks/useSearchHistory';
import { useSearchText } from '../hooks/useSearchText';
import type { RootScreenProps } from '../navigation/types';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactElement {
  const { isWide } = useLayout();
  const { text, query, setText } = useSearchText();
  const { entries, addSearch, clearSearches } = useSearchHistory();
  const { selectedDocumentId, openDocument, closeDocument } = useDocumentSelection();
  const [wasOpenedEmpty] = useState(text === '');

  const openDocumentResult = useCallback(
    (documentId: string) => {
      Keyboard.dismiss();
      addSearch(query);
      openDocument(documentId);
    },
    [addSearch, openDocument, query],
  );

  function openFolderResult(folderId: string): void {
    Keyboard.dismiss();
    addSearch(query);
    navigation.navigate('Folder', { folderId });
  }

  function repeatSearch(recentQuery: string): void {
    Keyboard.dismiss();
    addSearch(recentQuery);
    setText(recentQuery);
  }

  const header = (
    <Header onBack={isWide ? undefined : navigation.goBack}>
      <SearchBar
        label="Search papers and folders"
        value={text}
        autoFocus={wasOpenedEmpty}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setText}
        onSubmitEditing={() => addSearch(text)}
      />
    </Header>
  );

  return (
    <ListDetailLayout documentId={selectedDocumentId} onClose={closeDocument}>
      <Screen header={header} scroll={query === ''}>
        {query === '' ? (
          <RecentSearches entries={entries} onSelect={repeatSearch} onClear={clearSearches} />
        ) : (
          <SearchResultList
            query={query}
            selectedDocumentId={selectedDocumentId}
            onOpenDocument={openDocumentResult}
            onOpenFolder={openFolderResult}
          />
        )}
      </Screen>
    </ListDetailLayout>
  );
}
