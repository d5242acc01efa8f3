import type { Cabinet } from '@drawerful/contract';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { sizes } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCabinet } from '../../hooks/useCabinet';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { ErrorState } from '../common';
import { StaleDataNotice } from '../layout/StaleDataNotice';
import { CardGridSkeleton } from './CardGridSkeleton';

/** Loads the cabinet for `children`, and shows the loading, offline and error states. */
export function CabinetScrollView({
  children,
}: {
  children(cabinet: Cabinet): ReactNode;
}): ReactElement {
  const styles = useStyles(createStyles);
  const query = useCabinet();
  const scrollViewRef = useRef<ScrollView>(null);
  const refreshControl = usePullToRefresh(query.refetch);
  const paddingBottom = sizes.floatingButtonClearance + useBottomInset();
  useRefetchOnFocus(query.refetch);
  useScrollToTop(scrollViewRef);

  // Each poll renders this component twice, even when the cabinet is unchanged.
  const cabinet = query.data;
  const content = useMemo(() => cabinet && children(cabinet), [cabinet, children]);

  if (query.isPending) return <CardGridSkeleton />;
  if (query.isLoadingError)
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      // Without it, the first tap in a sheet rendered by `children` only dismisses the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <StaleDataNotice query={query} />
      {content}
    </ScrollView>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  content: { flexGrow: 1, maxWidth: 1200, gap: spacing.md, padding: spacing.md },
}));
