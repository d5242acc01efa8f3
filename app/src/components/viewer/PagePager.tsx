import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { MIN_SCALE } from '../../utils/zoom';
import { PageList } from './PageList';
import { PagerMessage } from './PagerMessage';
import { PagerToolbar } from './PagerToolbar';

interface PagePagerProps {
  document: DocumentDetail;
  /** The displayed page's zero-based position in `document.pages`. */
  position: number;
  isExpanded: boolean;
  onPositionChange(position: number): void;
  onExpandedChange?(isExpanded: boolean): void;
}

export function PagePager({
  document,
  position,
  isExpanded,
  onPositionChange,
  onExpandedChange,
}: PagePagerProps): ReactElement {
  const styles = useStyles(createStyles);
  const [viewportSize, handleViewportLayout] = useMeasuredSize();
  const [scale, setScale] = useState(MIN_SCALE);

  function changePosition(nextPosition: number): void {
    setScale(MIN_SCALE);
    onPositionChange(nextPosition);
  }

  if (document.pages.length === 0) {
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
      <View style={styles.viewport} onLayout={handleViewportLayout}>
        {viewportSize && (
          <PageList
            // Every scroll offset depends on the width, so a new width needs a new list.
            key={viewportSize.width}
            document={document}
            viewportSize={viewportSize}
            position={position}
            scale={scale}
            onPositionChange={changePosition}
            onScaleChange={setScale}
          />
        )}
      </View>
      <PagerToolbar
        position={position}
        pageCount={document.pages.length}
        scale={scale}
        isExpanded={isExpanded}
        onPositionChange={changePosition}
        onScaleChange={setScale}
        onExpandedChange={onExpandedChange}
      />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  pager: { flex: 1, backgroundColor: colors.viewer },
  viewport: { flex: 1 },
}));
