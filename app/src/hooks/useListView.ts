import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';
import { useLayout } from './useLayout';

export type ListView = 'table' | 'rows' | 'grid';

const STORAGE_KEY = 'listView';
const QUERY_KEY = ['deviceSettings', STORAGE_KEY];

// The first view of a layout is its default.
const WIDE_VIEWS = ['table', 'rows', 'grid'] as const;
const NARROW_VIEWS = ['rows', 'grid'] as const;

interface ListViewSetting {
  view: ListView;
  availableViews: readonly ListView[];
  setView(view: ListView): void;
}

/** How this device displays folders and the Filing Basket. */
export function useListView(): ListViewSetting {
  const { settingsStore } = useDevice();
  const queryClient = useQueryClient();
  const availableViews = useLayout().isWide ? WIDE_VIEWS : NARROW_VIEWS;
  const { data: storedView } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => settingsStore.getItem(STORAGE_KEY),
    staleTime: Infinity,
  });

  return {
    view: availableViews.find((view) => view === storedView) ?? availableViews[0],
    availableViews,
    setView(view) {
      queryClient.setQueryData(QUERY_KEY, view);
      settingsStore.setItem(STORAGE_KEY, view).catch(console.warn);
    },
  };
}
