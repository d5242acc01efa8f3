import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Size } from '../../utils/zoom';
import { DeleteDocumentButton } from '../trash/DeleteDocumentButton';
import { DocumentActions } from './DocumentActions';
import { DocumentDetails } from './DocumentDetails';
import { DocumentNotices } from './DocumentNotices';
import { PageActionButtons } from './PageActionButtons';
import { PagePager } from './PagePager';
import { ProtectedDocument } from './ProtectedDocument';
import { getStackedPagerHeight, SIDE_PANEL_WIDTH, type ViewerLayout } from './viewerLayout';

interface DocumentContentProps {
  document: DocumentDetail;
  layout: ViewerLayout;
  initialPosition: number;
  onClose(): void;
}

export function DocumentContent({
  document,
  layout,
  initialPosition,
  onClose,
}: DocumentContentProps): ReactElement {
  const styles = useStyles(createStyles);
  const { KeyboardAwareScrollView } = useDevice().components;
  const [bodySize, handleBodyLayout] = useMeasuredSize();
  const [position, setPosition] = useState(initialPosition);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasSideToolbar = layout === 'sideToolbar';

  const pages = document.needsPassword ? (
    <ProtectedDocument document={document} />
  ) : (
    <PagePager
      document={document}
      position={Math.min(position, document.pages.length - 1)}
      isExpanded={isExpanded}
      allowsThumbnailPanel={layout !== 'stacked'}
      onPositionChange={setPosition}
      onExpandedChange={hasSideToolbar ? undefined : setIsExpanded}
    />
  );

  const details = (
    <View style={[styles.details, isExpanded && styles.hidden]}>
      {/* A basket entry's toolbar has room for these actions. */}
      {document.folderId !== null && <PageActionButtons document={document} />}
      <DocumentDetails document={document} onCloseViewer={onClose} />
      <DeleteDocumentButton document={document} onDeleted={onClose} />
    </View>
  );

  function renderBody(size: Size): ReactElement {
    if (hasSideToolbar) return pages;
    const isStacked = layout === 'stacked';
    const height = isExpanded ? size.height : getStackedPagerHeight(document, size);
    // `details` has one position in both layouts, so that a resize keeps its form and sheets.
    return (
      <View style={styles.columns}>
        {!isStacked && <View style={styles.fill}>{pages}</View>}
        <View style={isStacked ? styles.fill : [styles.sidePanel, isExpanded && styles.hidden]}>
          <KeyboardAwareScrollView showsVerticalScrollIndicator={!isStacked}>
            {isStacked && <View style={{ height }}>{pages}</View>}
            {details}
          </KeyboardAwareScrollView>
        </View>
      </View>
    );
  }

  return (
    <>
      <DocumentNotices document={document} />
      <View style={hasSideToolbar ? styles.columns : styles.fill}>
        <View style={styles.fill} onLayout={handleBodyLayout}>
          {bodySize && renderBody(bodySize)}
        </View>
        <DocumentActions document={document} layout={layout} onCloseViewer={onClose} />
      </View>
    </>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH, backgroundColor: colors.page },
  details: { padding: spacing.md, gap: spacing.md },
  hidden: { display: 'none' },
}));
