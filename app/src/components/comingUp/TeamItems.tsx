import type { ReviewItem } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { useListKeys } from '../../hooks/useListKeys';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useTeamReviewItems } from '../../hooks/useTeamReviewItems';
import { EmptyState } from '../common';
import { PagedList } from '../documents/PagedList';
import { FilterBar } from '../filters/FilterBar';
import { MemberFilter } from '../filters/MemberFilter';
import { ReassignSheet } from './ReassignSheet';
import { TeamItemRow } from './TeamItemRow';
import type { DocumentSelectionProps } from './viewProps';

/** The open items of every member, overdue first. For owners only. */
export function TeamItems(selectionProps: DocumentSelectionProps): ReactElement {
  const [assigneeId, setAssigneeId] = useState<string>();
  // The item is kept while the sheet animates out.
  const [sheetItem, setSheetItem] = useState<ReviewItem | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const query = useTeamReviewItems(assigneeId);
  const items = query.data ?? [];
  const rowRegistry = useListKeys({
    items,
    openId: selectionProps.selectedDocumentId,
    getDocumentId: ({ document }) => document.id,
    onOpen: ({ document }) => selectionProps.onOpenDocument(document.id),
  });
  useRefetchOnFocus(query.refetch);

  function openReassignSheet(item: ReviewItem): void {
    setSheetItem(item);
    setIsSheetVisible(true);
  }

  return (
    <>
      <FilterBar>
        <MemberFilter memberId={assigneeId} onChange={setAssigneeId} />
      </FilterBar>
      <PagedList
        query={query}
        items={items}
        renderItem={({ item, index }) => (
          <TeamItemRow
            item={item}
            previousItem={items[index - 1]}
            onReassign={() => openReassignSheet(item)}
            buttonProps={rowRegistry.getButtonProps(item.id)}
            {...selectionProps}
          />
        )}
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            title="Nothing is waiting"
            hint="Your team's reviews, bills and renewals appear here until they are done."
          />
        }
      />
      {sheetItem && (
        <ReassignSheet
          item={sheetItem}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
