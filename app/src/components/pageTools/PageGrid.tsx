import type { LayoutPage } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount, joinDetails } from '../../utils/format';
import { AppText, SectionHeading } from '../common';
import { buildGridRows, type GridRow } from './gridRows';
import { joinWithPreviousPart, movePagesToPosition, restorePage } from './pageEdits';
import { CurrentPageTile, RemovedPageTile } from './PageTiles';
import type { PageEditor } from './usePageEditor';

const GAP = spacing.ms;
const MIN_TILE_WIDTHS = { narrow: 132, wide: 200 };

interface PageGridProps {
  documentId: string;
  editor: PageEditor;
}

export function PageGrid({ documentId, editor }: PageGridProps): ReactElement {
  const styles = useStyles(createStyles);
  const { ReorderableItem } = useDevice().components;
  const { isWide } = useLayout();
  const [size, handleLayout] = useMeasuredSize();
  const { draft, selection, setDraft, togglePage } = editor;
  const availableWidth = (size?.width ?? 0) - 2 * spacing.md + GAP;
  const minTileWidth = isWide ? MIN_TILE_WIDTHS.wide : MIN_TILE_WIDTHS.narrow;
  const columnCount = Math.max(1, Math.floor(availableWidth / (minTileWidth + GAP)));
  const tileProps = { documentId, width: Math.floor(availableWidth / columnCount) - GAP };

  function renderCurrentPage(page: LayoutPage, pageNumber: number): ReactElement {
    const position = pageNumber - 1;
    return (
      <ReorderableItem
        key={page.index}
        index={position}
        onDropItem={(sourcePosition) =>
          setDraft(movePagesToPosition(draft, selection, sourcePosition, position))
        }
      >
        <CurrentPageTile
          {...tileProps}
          page={page}
          pageNumber={pageNumber}
          isSelected={selection.has(page.index)}
          onPress={() => togglePage(page.index)}
        />
      </ReorderableItem>
    );
  }

  function renderRow(row: GridRow): ReactElement {
    switch (row.type) {
      case 'partHeading': {
        const undoAction = {
          label: 'Undo split',
          onPress: () => setDraft(joinWithPreviousPart(draft, row.partIndex)),
        };
        return (
          <SectionHeading
            title={joinDetails([`Paper ${row.partIndex + 1}`, formatCount(row.pageCount, 'page')])}
            action={row.partIndex > 0 ? undoAction : undefined}
          />
        );
      }
      case 'currentPages':
        return (
          <View style={styles.row}>
            {row.pages.map((page, offset) => renderCurrentPage(page, row.firstPageNumber + offset))}
          </View>
        );
      case 'removedHeading':
        return (
          <View>
            <SectionHeading title="Removed pages" />
            <AppText variant="small" color="textSecondary">
              These are kept. Whoever removed a page, or an owner, can bring it back.
            </AppText>
          </View>
        );
      case 'removedPages':
        return (
          <View style={styles.row}>
            {row.pages.map((page) => (
              <RemovedPageTile
                key={page.index}
                {...tileProps}
                page={page}
                onPress={() => setDraft(restorePage(draft, page))}
              />
            ))}
          </View>
        );
    }
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {size && (
        <FlatList
          data={buildGridRows(draft, columnCount)}
          renderItem={({ item }) => renderRow(item)}
          windowSize={5}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
}

const createStyles = defineStyles(() => ({
  container: { flex: 1 },
  content: { gap: GAP, padding: spacing.md, paddingTop: spacing.xs },
  row: { flexDirection: 'row', gap: GAP },
}));
