import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Size } from '../../utils/zoom';
import { DocumentActions } from './DocumentActions';
import { DocumentDetailCard } from './DocumentDetailCard';
import { DocumentNotices } from './DocumentNotices';
import { FilingCard } from './FilingCard';
import { PagePager } from './PagePager';
import { ProtectedDocument } from './ProtectedDocument';
import { getStackedPagerHeight, SIDE_PANEL_BREAKPOINT, SIDE_PANEL_WIDTH } from './viewerLayout';

interface DocumentContentProps {
  document: DocumentDetail;
  onFiled(): void;
}

/** Lays the details out beside the pages when there is room, and below them otherwise. */
export function DocumentContent({ document, onFiled }: DocumentContentProps): ReactElement {
  const styles = useStyles(createStyles);
  const { KeyboardAwareScrollView } = useDevice().components;
  const [bodySize, handleBodyLayout] = useMeasuredSize();
  const [position, setPosition] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);

  const pages = document.needsPassword ? (
    <ProtectedDocument document={document} />
  ) : (
    <PagePager
      document={document}
      position={Math.min(position, document.pages.length - 1)}
      isExpanded={isExpanded}
      onPositionChange={setPosition}
      onExpandedChange={setIsExpanded}
    />
  );

  const details = (
    <View style={[styles.details, isExpanded && styles.hidden]}>
      {document.folderId === null && <FilingCard document={document} onFiled={onFiled} />}
      <DocumentDetailCard document={document} />
    </View>
  );

  function renderBody(size: Size): ReactElement {
    if (size.width >= SIDE_PANEL_BREAKPOINT) {
      return (
        <View style={styles.columns}>
          <View style={styles.fill}>{pages}</View>
          <View style={[styles.sidePanel, isExpanded && styles.hidden]}>
            <KeyboardAwareScrollView>{details}</KeyboardAwareScrollView>
          </View>
        </View>
      );
    }
    const height = isExpanded ? size.height : getStackedPagerHeight(document, size);
    return (
      <KeyboardAwareScrollView showsVerticalScrollIndicator={false}>
        <View style={{ height }}>{pages}</View>
        {details}
      </KeyboardAwareScrollView>
    );
  }

  return (
    <>
      <DocumentNotices document={document} />
      <View style={styles.fill} onLayout={handleBodyLayout}>
        {bodySize && renderBody(bodySize)}
      </View>
      <DocumentActions document={document} />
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
