import { MAX_SEARCH_LENGTH } from '@drawerful/contract';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { Header, Screen, SearchBar } from '../components/common';
import { ListDetailLayout } from '../components/layout/ListDetailLayout';
import { RecentSearches } from '../components/search/RecentSearches';
import { SearchFilterBar } from '../components/search/SearchFilterBar';
import { SearchResultList } from '../components/search/SearchResultList';
import { sizes, spacing } from '../constants/theme';
import { useDocumentSelection } from '../hooks/useDocumentSelection';
import { useLayout } from '../hooks/useLayout';
import { useRouteFilter } from '../hooks/useRouteFilter';
import { useSearchHistory } from '../hooks/useSearchHistory';
import { useSearchText } from '../hooks/useSearchText';
import { useShortcut } from '../hooks/useShortcut';
import type { RootScreenProps } from '../navigation/types';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactElement {
  const { isWide } = useLayout();
  const { text, query, setText } = useSearchText();
  const { entries, addSearch, clearSearches } = useSearchHistory();
  const { selectedDocumentId, selectedPageNumber, openDocument, closeDocument } =
    useDocumentSelection();
  const [wasOpenedEmpty] = useState(text === '');
  const filter = useRouteFilter();
  const searchInputRef = useRef<TextInput>(null);
  useShortcut('/', () => searchInputRef.current?.focus());

  const openDocumentResult = useCallback(
    (documentId: string, pageNumber?: number) => {
      Keyboard.dismiss();
      addSearch(query);
      openDocument(documentId, pageNumber);
    },
    [addSearch, openDocument, query],
  );

  function openFolderResult(resultFolderId: string): void {
    Keyboard.dismiss();
    addSearch(query);
    navigation.navigate('Folder', { folderId: resultFolderId });
  }

  function repeatSearch(recentQuery: string): void {
    Keyboard.dismiss();
    addSearch(recentQuery);
    setText(recentQuery);
  }

  function clearFilter(): void {
    navigation.setParams({ folderId: undefined, type: undefined, from: undefined, to: undefined });
  }

  const header = (
    <Header onBack={isWide ? undefined : navigation.goBack}>
      <View style={styles.searchBar}>
        <SearchBar
          ref={searchInputRef}
          label="Search papers and folders"
          value={text}
          autoFocus={wasOpenedEmpty}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setText}
          onSubmitEditing={() => addSearch(text)}
        />
      </View>
    </Header>
  );

  return (
    <ListDetailLayout
      documentId={selectedDocumentId}
      initialPageNumber={selectedPageNumber}
      expandsList
      onClose={closeDocument}
    >
      <Screen header={header} scroll={query === ''}>
        {query === '' ? (
          <RecentSearches entries={entries} onSelect={repeatSearch} onClear={clearSearches} />
        ) : (
          <>
            <SearchFilterBar
              filter={filter}
              onChange={(changes) => navigation.setParams(changes)}
            />
            <SearchResultList
              query={query}
              filter={filter}
              selectedDocumentId={selectedDocumentId}
              onOpenDocument={openDocumentResult}
              onOpenFolder={openFolderResult}
              onClearFilter={clearFilter}
            />
          </>
        )}
      </Screen>
    </ListDetailLayout>
  );
}

const styles = StyleSheet.create({
  // As wide as the results below it.
  searchBar: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth - 2 * spacing.md },
});
