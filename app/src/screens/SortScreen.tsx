import type { ReactElement } from 'react';
import { EmptyState, ErrorState, Header, PageSkeleton, Screen } from '../components/common';
import { FiledNotice } from '../components/sorting/FiledNotice';
import { SortEntryView } from '../components/sorting/SortEntryView';
import { SortSummary } from '../components/sorting/SortSummary';
import { useSortQueue } from '../components/sorting/useSortQueue';
import { ShortcutsButton } from '../components/shortcuts/ShortcutsButton';
import { useCabinet } from '../hooks/useCabinet';
import { useCanFile } from '../hooks/useCanFile';
import { useShortcut } from '../hooks/useShortcut';
import type { RootScreenProps } from '../navigation/types';
import { formatCount } from '../utils/format';

export function SortScreen({ navigation }: RootScreenProps<'Sort'>): ReactElement {
  const queue = useSortQueue();
  const canFile = useCanFile();
  const basketCount = useCabinet().data?.basketCount;
  const { entry, lastFiling } = queue;
  const filedNotice = lastFiling && (
    <FiledNotice
      document={lastFiling.filedDocument}
      onUndo={() => void queue.undoFiling(lastFiling)}
    />
  );

  function closeScreen(): void {
    navigation.popTo('Tabs', { screen: 'FilingBasket' });
  }
  useShortcut('Escape', closeScreen, { firesInTextFields: true });

  function renderBody(): ReactElement {
    if (!canFile) {
      return (
        <EmptyState
          icon="folder-outline"
          title="No folders to file in"
          hint="A colleague will file the papers that you send in."
        />
      );
    }
    if (entry) {
      return (
        <SortEntryView
          key={entry.document.id}
          entry={entry}
          isRemoved={queue.isEntryRemoved}
          status={filedNotice}
          onFile={(document, values) => void queue.fileEntry(document, values)}
          onSkip={() => queue.skipEntry(entry.document.id)}
        />
      );
    }
    if (queue.error) return <ErrorState error={queue.error} onRetry={queue.refetch} />;
    if (queue.isLoading) return <PageSkeleton />;
    return (
      <SortSummary
        status={filedNotice}
        filedCount={queue.filedCount}
        skippedCount={queue.skippedCount}
        onSortSkipped={queue.requeueSkipped}
        onClose={closeScreen}
      />
    );
  }

  const header = (
    <Header
      title="Sort the basket"
      subtitle={basketCount ? `${formatCount(basketCount, 'paper')} to file` : undefined}
      actions={<ShortcutsButton />}
      onBack={closeScreen}
    />
  );
  return <Screen header={header}>{renderBody()}</Screen>;
}
