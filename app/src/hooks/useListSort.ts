import { DEFAULT_DOCUMENT_SORT, documentSortSchema, type DocumentSort } from '@drawerful/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { RootScreenProps } from '../navigation/types';

/** Keeps a list screen's order in its `sort` and `order` route parameters. */
export function useListSort(): [DocumentSort, (sort: DocumentSort) => void] {
  const navigation = useNavigation<RootScreenProps<'Folder'>['navigation']>();
  const { params = {} } = useRoute();
  const sort = documentSortSchema.catch(DEFAULT_DOCUMENT_SORT).parse(params);
  return [sort, (nextSort) => navigation.setParams(nextSort)];
}
