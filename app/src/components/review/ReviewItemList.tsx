import type { ReviewItem } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { useDoublePressCheck } from '../../hooks/useDoublePressCheck';
import { useItemMenu } from '../../hooks/useItemMenu';
import { useListKeys } from '../../hooks/useListKeys';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useReviewItems } from '../../hooks/useReviewItems';
import { useToday } from '../../hooks/useToday';
import { EmptyState, ListHeading } from '../common';
import { PagedList } from '../documents/PagedList';
import { CompleteItemSheet } from './CompleteItemSheet';
import { buildReviewEntries } from './reviewEntries';
import { ReviewItemCard } from './ReviewItemCard';
import { SnoozeSheet } from './SnoozeSheet';

interface ReviewItemListProps {
  selectedDocumentId?: string;
  onOpenDocument(documentId: string): void;
}

export function ReviewItemList({
  selectedDocumentId,
  onOpenDocument,
}: ReviewItemListProps): ReactElement {
  const query = useReviewItems();
  const today = useToday();
  const checkDoublePress = useDoublePressCheck();
  const passSheet = useItemMenu<ReviewItem>();
  const noteSheet = useItemMenu<ReviewItem>();
  const snoozeSheet = useItemMenu<ReviewItem>();
  useRefetchOnFocus(query.refetch);
  const entries = buildReviewEntries(query.data?.pages ?? [], today);
  const rowRegistry = useListKeys({
    items: entries,
    openId: selectedDocumentId,
    getDocumentId: ({ item }) => item.documentId,
    onOpen: ({ item }) => onOpenDocument(item.documentId),
  });

  return (
    <>
      <PagedList
        query={query}
        items={entries}
        renderItem={({ item: { heading, item } }) => (
          <>
            {heading !== undefined && <ListHeading title={heading} />}
            <ReviewItemCard
              item={item}
              isSelected={item.documentId === selectedDocumentId}
              buttonProps={rowRegistry.getButtonProps(item.id)}
              checkDoublePress={checkDoublePress}
              onOpen={() => onOpenDocument(item.documentId)}
              onPass={() => passSheet.open(item)}
              onSnooze={() => snoozeSheet.open(item)}
              onAddNote={() => noteSheet.open(item)}
            />
          </>
        )}
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            title="Nothing to review"
            hint="Papers assigned to you wait here. Bills arrive 3 days before they're due, and renewals 30 days ahead."
          />
        }
      />
      {passSheet.item && (
        <CompleteItemSheet
          mode="pass"
          item={passSheet.item}
          isVisible={passSheet.isOpen}
          onClose={passSheet.close}
        />
      )}
      {noteSheet.item && (
        <CompleteItemSheet
          mode="note"
          item={noteSheet.item}
          isVisible={noteSheet.isOpen}
          onClose={noteSheet.close}
        />
      )}
      {snoozeSheet.item && (
        <SnoozeSheet
          item={snoozeSheet.item}
          isVisible={snoozeSheet.isOpen}
          onClose={snoozeSheet.close}
        />
      )}
    </>
  );
}
