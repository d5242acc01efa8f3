import { normalizeSearchText } from '@drawerful/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { RootScreenProps } from '../navigation/types';

const DEBOUNCE_DELAY_MS = 120;

type SearchScreenProps = RootScreenProps<'Search'>;

interface SearchText {
  /** The value of the search field. */
  text: string;
  /** The normalized `q` route parameter, which follows `text` after a pause in typing. */
  query: string;
  setText(text: string): void;
}

/** Keeps the search field and the Search screen's `q` route parameter in step. */
export function useSearchText(): SearchText {
  const navigation = useNavigation<SearchScreenProps['navigation']>();
  const routeText = useRoute<SearchScreenProps['route']>().params?.q ?? '';
  // Null once the route has the typed text, so that a later navigation can change the field.
  const [pendingText, setPendingText] = useState<string | null>(null);
  if (pendingText === routeText) setPendingText(null);

  useEffect(() => {
    if (pendingText === null) return;
    const timeout = setTimeout(
      () => navigation.setParams({ q: pendingText || undefined }),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [navigation, pendingText]);

  return {
    text: pendingText ?? routeText,
    query: normalizeSearchText(routeText),
    setText: setPendingText,
  };
}
