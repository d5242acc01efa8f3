import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/errors';
import { useDocument } from '../../hooks/useDocument';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useModalSafeLayout } from '../../hooks/useModalSafeLayout';
import { EmptyState, ErrorState, PageSkeleton, Screen } from '../common';
import { DocumentContent } from './DocumentContent';
import { useStackedBodySize } from './useStackedBodySize';
import { ViewerHeader } from './ViewerHeader';
import { getViewerLayout } from './viewerLayout';

interface DocumentViewerProps {
  documentId: string;
  /** 1-based. */
  initialPageNumber?: number;
  headerAction?: ReactNode;
  onClose(): void;
}

export const DocumentViewer = memo(function DocumentViewer({
  documentId,
  initialPageNumber = 1,
  headerAction,
  onClose,
}: DocumentViewerProps): ReactElement {
  const { isWide } = useLayout();
  const { data, error, refetch } = useDocument(documentId);
  const isForbidden = hasErrorCode(error, 'forbidden');
  const document = isForbidden ? undefined : data;
  const [size, handleLayout] = useMeasuredSize();
  const measuredLayout = useModalSafeLayout(
    document && size ? getViewerLayout(document, size.width, isWide) : undefined,
  );
  const layout = document && (measuredLayout ?? 'stacked');
  const stackedBodySize = useStackedBodySize(size);

  function renderBody(): ReactElement {
    if (document && layout) {
      return (
        <DocumentContent
          key={document.id}
          document={document}
          layout={layout}
          expectedSize={layout === 'stacked' ? stackedBodySize : null}
          initialPosition={initialPageNumber - 1}
          onClose={onClose}
        />
      );
    }
    if (isForbidden) {
      return (
        <EmptyState
          icon="lock-outline"
          title="This paper isn't available"
          hint="It may have been moved or deleted, or you may not have access. An owner can help."
          action={{ label: 'Go back', onPress: onClose }}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return <PageSkeleton />;
  }

  return (
    <View style={styles.viewer} onLayout={handleLayout}>
      <Screen
        header={
          <ViewerHeader
            document={document}
            layout={layout}
            action={headerAction}
            onClose={onClose}
          />
        }
      >
        {renderBody()}
      </Screen>
    </View>
  );
});

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
