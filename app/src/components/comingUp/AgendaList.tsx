import type { ReactElement } from 'react';
import { useAgenda } from '../../hooks/useAgenda';
import { useListKeys } from '../../hooks/useListKeys';
import { useToday } from '../../hooks/useToday';
import { EmptyState } from '../common';
import { PagedList } from '../documents/PagedList';
import { AgendaRow } from './AgendaRow';
import type { DocumentSelectionProps } from './viewProps';

export function AgendaList(selectionProps: DocumentSelectionProps): ReactElement {
  const query = useAgenda({ from: useToday() });
  const entries = query.data ?? [];
  const rowRegistry = useListKeys({
    items: entries,
    openId: selectionProps.selectedDocumentId,
    getDocumentId: ({ document }) => document.id,
    onOpen: ({ document }) => selectionProps.onOpenDocument(document.id),
  });

  return (
    <PagedList
      query={query}
      items={entries}
      renderItem={({ item, index }) => (
        <AgendaRow
          entry={item}
          previousEntry={entries[index - 1]}
          buttonProps={rowRegistry.getButtonProps(item.id)}
          {...selectionProps}
        />
      )}
      emptyState={
        <EmptyState
          icon="calendar-clock"
          title="Nothing coming up"
          hint="Give a bill its due date or a certificate its expiry date, and it will appear here."
        />
      }
    />
  );
}
