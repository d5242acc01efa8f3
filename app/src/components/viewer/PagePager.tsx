import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useShortcut } from '../../hooks/useShortcut';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Size } from '../../utils/zoom';
import { IconButton } from '../common';
import { PageList } from './PageList';
import { PageNavigation } from './PageNavigation';
import { PagerMessage } from './PagerMessage';
import { THUMBNAIL_CELL_SIZE } from './PageThumbnail';
import { PageThumbnailList } from './PageThumbnailList';
import { usePageZoom } from './usePageZoom';
import { PAGER_TOOLBAR_HEIGHT } from './viewerLayout';
import { ZoomButtons } from './ZoomButtons';

/** The pager widths from which the thumbnail panel is offered, and is open by default. */
const THUMBNAILS_AVAILABLE_WIDTH = 440;
const THUMBNAILS_OPEN_WIDTH = 620;
const THUMBNAIL_PANEL_PADDING = 4;
const THUMBNAIL_PANEL_WIDTH = THUMBNAIL_CELL_SIZE.width + 2 * THUMBNAIL_PANEL_PADDING;

interface PagePagerProps {
  document: DocumentDetail;
  /** The size of the pager with its toolbar. With it, the page loads before the first layout. */
  initialSize?: Size;
  /** The displayed page's zero-based position in `document.pages`. */
  position: number;
  isExpanded: boolean;
  /** The panel is a vertical virtualized list, so it cannot be inside a vertical `ScrollView`. */
  allowsThumbnailPanel?: boolean;
  onPositionChange(position: number): void;
  /** Omit it when there are no details to hide. */
  onExpandedChange?(isExpanded: boolean): void;
}

export function PagePager({
  document,
  initialSize,
  position,
  isExpanded,
  allowsThumbnailPanel = false,
  onPositionChange,
  onExpandedChange,
}: PagePagerProps): ReactElement {
  const styles = useStyles(createStyles);
  const [pagerSize, handlePagerLayout] = useMeasuredSize(
    initialSize && { ...initialSize, height: initialSize.height - PAGER_TOOLBAR_HEIGHT },
  );
  const [prefersThumbnails, setPrefersThumbnails] = useState<boolean>();
  const pageCount = document.pages.length;
  const pagerWidth = pagerSize?.width ?? 0;
  const canShowThumbnails =
    allowsThumbnailPanel && pageCount > 1 && pagerWidth >= THUMBNAILS_AVAILABLE_WIDTH;
  const showsThumbnails =
    canShowThumbnails && (prefersThumbnails ?? pagerWidth >= THUMBNAILS_OPEN_WIDTH);
  const panelWidth = showsThumbnails ? THUMBNAIL_PANEL_WIDTH : 0;
  const viewportSize = pagerSize && { ...pagerSize, width: pagerSize.width - panelWidth };
  const zoom = usePageZoom(document.pages[position], viewportSize);

  function changePosition(nextPosition: number): void {
    if (nextPosition < 0 || nextPosition >= pageCount) return;
    zoom.resetManualZoom();
    onPositionChange(nextPosition);
  }

  // On a page that is wider than the viewport, these keys scroll it.
  const shortcutOptions = { isEnabled: zoom.scale <= zoom.fitWidthScale };
  useShortcut('ArrowLeft', () => changePosition(position - 1), shortcutOptions);
  useShortcut('ArrowRight', () => changePosition(position + 1), shortcutOptions);

  if (pageCount === 0) {
    return (
      <PagerMessage
        icon="cloud-upload"
        title="No pages yet"
        hint="Pages appear here once they have been sent."
      />
    );
  }

  return (
    <View role="region" aria-label="Pages" style={styles.pager}>
      <View style={styles.columns} onLayout={handlePagerLayout}>
        {showsThumbnails && (
          <View style={styles.thumbnailPanel}>
            <PageThumbnailList document={document} position={position} onSelect={changePosition} />
          </View>
        )}
        {viewportSize && (
          <PageList
            // Every scroll offset depends on the width, so a new width needs a new list.
            key={viewportSize.width}
            document={document}
            viewportSize={viewportSize}
            position={position}
            scale={zoom.scale}
            isTopAligned={zoom.isFitToWidth}
            onPositionChange={changePosition}
            onScaleChange={zoom.setScale}
          />
        )}
      </View>
      <View style={styles.toolbar}>
        <View style={styles.buttonGroup}>
          {canShowThumbnails && (
            <IconButton
              icon="dock-left"
              label={showsThumbnails ? 'Hide thumbnails' : 'Show thumbnails'}
              color="onViewer"
              onPress={() => setPrefersThumbnails(!showsThumbnails)}
            />
          )}
          <PageNavigation
            document={document}
            position={position}
            onPositionChange={changePosition}
          />
        </View>
        <View style={styles.buttonGroup}>
          <ZoomButtons zoom={zoom} />
          {onExpandedChange && (
            <IconButton
              icon={isExpanded ? 'fullscreen-exit' : 'fullscreen'}
              label={isExpanded ? 'Show details' : 'Hide details'}
              color="onViewer"
              onPress={() => onExpandedChange(!isExpanded)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  pager: { flex: 1, backgroundColor: colors.viewer },
  columns: { flex: 1, flexDirection: 'row' },
  thumbnailPanel: {
    width: THUMBNAIL_PANEL_WIDTH,
    padding: THUMBNAIL_PANEL_PADDING,
    backgroundColor: colors.card,
  },
  toolbar: {
    minHeight: PAGER_TOOLBAR_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  buttonGroup: { flexDirection: 'row', alignItems: 'center' },
}));
