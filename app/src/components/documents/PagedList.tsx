import { useScrollToTop } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, Platform, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { ErrorState, Notice } from '../common';
import { StaleDataNotice } from '../layout/StaleDataNotice';
import type { ListLayout } from './listLayout';
import { ListSkeleton } from './ListSkeleton';
import { getRowGap, useFlatListLayout } from './useFlatListLayout';

// Both are measured in viewport heights.
const RENDER_WINDOW_SIZE = 5;
const PREFETCH_THRESHOLD = 1.5;
// react-native-web would blur the focused field on any scroll, not only on a drag.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult;
  items: readonly Item[] | undefined;
  renderItem(info: { item: Item; index: number }): ReactElement;
  layout?: ListLayout;
  /** The item that a grid is scrolled to when it mounts. */
  initialItemId?: string;
  /** Rendered above the rows in every state of `query`. */
  header?: ReactNode;
  emptyState: ReactElement | null;
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  if (query.isFetchNextPageError && !query.isFetching) {
    const action = { label: 'Retry', onPress: () => void query.fetchNextPage() };
    return (
      <Notice
        tone="warning"
        message="The rest of this list didn't load."
        action={action}
        style={styles.footer}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label="Loading more"
      animating={query.isFetching}
      color={colors.primary}
      style={styles.footer}
    />
  );
}

/** A virtualized list that fetches the next page of `query` as its end approaches. */
export function PagedList<Item extends { id: string }>({
  query,
  items = [],
  renderItem,
  layout,
  initialItemId,
  header,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const styles = useStyles(createStyles);
  const { ColumnList } = useDevice().components;
  const listRef = useRef<FlatList<Item>>(null);
  const refreshControl = usePullToRefresh(query.refetch);
  const paddingBottom = sizes.floatingButtonClearance + useBottomInset();
  const hasData = query.data !== undefined;
  const noticeStyle = layout?.view === 'table' ? styles.tableNotice : styles.notice;
  const layoutProps = useFlatListLayout<Item>(layout, () =>
    Math.max(
      0,
      items.findIndex(({ id }) => id === initialItemId),
    ),
  );
  useScrollToTop(listRef);

  async function fetchNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchNextPageError) return;
    // During a refetch, `fetchNextPage` would join that request and add no page.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderEmptyList(): ReactElement | null {
    if (hasData) return emptyState;
    if (query.isError)
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return <ListSkeleton layout={layout} />;
  }

  const listHeader = (
    <>
      {hasData && <StaleDataNotice query={query} style={noticeStyle} />}
      {header}
    </>
  );
  const listFooter = query.hasNextPage ? <NextPageStatus query={query} /> : null;
  const contentStyle = [styles.content, layoutProps.contentContainerStyle, { paddingBottom }];

  if (ColumnList && layout?.view !== 'grid') {
    return (
      <ColumnList
        items={items}
        renderRow={(index) => items[index] && renderItem({ item: items[index], index })}
        rowGap={getRowGap(layout)}
        header={<View style={layoutProps.ListHeaderComponentStyle}>{listHeader}</View>}
        footer={items.length === 0 ? renderEmptyList() : listFooter}
        contentContainerStyle={contentStyle}
        onEndReached={() => void fetchNextPage()}
      />
    );
  }

  return (
    <FlatList
      {...layoutProps}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={listFooter}
      onEndReached={() => void fetchNextPage()}
      onEndReachedThreshold={PREFETCH_THRESHOLD}
      windowSize={RENDER_WINDOW_SIZE}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={contentStyle}
    />
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  content: { flexGrow: 1 },
  notice: { marginBottom: spacing.sm },
  tableNotice: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
  footer: { marginTop: spacing.md },
}));
