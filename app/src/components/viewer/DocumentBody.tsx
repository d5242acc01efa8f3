import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Size } from '../../utils/zoom';
import { DetailsPanel } from './DetailsPanel';
import { PagePager } from './PagePager';
import { ProtectedDocument } from './ProtectedDocument';
import { getSidePanelWidth, getStackedPagerHeight, type ViewerLayout } from './viewerLayout';

export interface DocumentBodyProps {
  document: DocumentDetail;
  layout: ViewerLayout;
  /** With it, the first page starts to load without waiting for a layout. */
  expectedSize: Size | null;
  initialPosition: number;
  onClose(): void;
}

/** The pages and, unless `layout` puts them in a sheet, the details. */
export function DocumentBody({
  document,
  layout,
  expectedSize,
  initialPosition,
  onClose,
}: DocumentBodyProps): ReactElement {
  const styles = useStyles(createStyles);
  const { KeyboardAwareScrollView } = useDevice().components;
  const [bodySize, handleLayout] = useMeasuredSize(expectedSize);
  const [position, setPosition] = useState(initialPosition);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasDetailsSheet = layout === 'sideToolbar';
  const isStacked = layout === 'stacked';
  const panelWidth = getSidePanelWidth(layout);
  const panelStyle = [styles.sidePanel, { width: panelWidth }, isExpanded && styles.hidden];

  function renderPages(size: Size): ReactElement {
    if (document.needsPassword) return <ProtectedDocument document={document} />;
    return (
      <PagePager
        document={document}
        initialSize={size}
        position={Math.min(position, document.pages.length - 1)}
        isExpanded={isExpanded}
        allowsThumbnailPanel={!isStacked}
        onPositionChange={setPosition}
        onExpandedChange={hasDetailsSheet ? undefined : setIsExpanded}
      />
    );
  }

  function renderBody(size: Size): ReactElement {
    if (hasDetailsSheet) return renderPages(size);
    const height = isExpanded ? size.height : getStackedPagerHeight(document, size);
    // The details have one position in both layouts, so that a resize keeps their form and sheets.
    return (
      <View style={styles.columns}>
        {!isStacked && (
          <View style={styles.fill}>
            {renderPages({ ...size, width: size.width - panelWidth })}
          </View>
        )}
        <View style={isStacked ? styles.fill : panelStyle}>
          <KeyboardAwareScrollView showsVerticalScrollIndicator={!isStacked}>
            {isStacked && <View style={{ height }}>{renderPages({ ...size, height })}</View>}
            <View style={[styles.details, isExpanded && styles.hidden]}>
              <DetailsPanel document={document} layout={layout} onCloseViewer={onClose} />
            </View>
          </KeyboardAwareScrollView>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      {bodySize && renderBody(bodySize)}
    </View>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  sidePanel: { backgroundColor: colors.page },
  details: { padding: spacing.md, gap: spacing.md },
  hidden: { display: 'none' },
}));
