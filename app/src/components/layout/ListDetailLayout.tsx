import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { EmptyState, IconButton } from '../common';
import { createLazyComponent } from './lazyComponent';

const COMPACT_LIST_WIDTH = 336;

export const LazyDocumentViewer = createLazyComponent(
  async () => (await import('../viewer/DocumentViewer')).DocumentViewer,
);

interface ListDetailLayoutProps extends PropsWithChildren {
  documentId: string | undefined;
  initialPageNumber?: number;
  /** Gives the list the whole width while no document is open. */
  expandsList?: boolean;
  /** Leaves more width for the open document. */
  hasCompactList?: boolean;
  onClose(): void;
}

/**
 * Wide: the list (`children`) with the open document beside it. The list can be hidden until the
 * document is closed. Narrow: the document replaces the list, which happens when a wide layout's
 * URL is opened on a phone or the window shrinks.
 */
export function ListDetailLayout({
  documentId,
  initialPageNumber,
  expandsList,
  hasCompactList,
  onClose,
  children,
}: ListDetailLayoutProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isWide } = useLayout();
  const [isListHidden, setIsListHidden] = useState(false);
  if (isListHidden && !documentId) setIsListHidden(false);
  const isSplit = isWide && (documentId ? !isListHidden : !expandsList);
  const splitListStyle = [styles.listPane, hasCompactList && styles.compactListPane];
  const unsplitListStyle = documentId ? styles.hidden : styles.pane;
  const listToggle = isWide && (
    <IconButton
      icon={isListHidden ? 'arrow-collapse' : 'arrow-expand'}
      label={isListHidden ? 'Show the list' : 'Hide the list'}
      color="textSecondary"
      onPress={() => setIsListHidden(!isListHidden)}
    />
  );

  return (
    <View style={styles.row}>
      <View style={isSplit ? splitListStyle : unsplitListStyle}>{children}</View>
      {documentId ? (
        <View style={styles.pane}>
          <LazyDocumentViewer
            key={`${documentId} ${initialPageNumber}`}
            documentId={documentId}
            initialPageNumber={initialPageNumber}
            headerAction={listToggle}
            onClose={onClose}
          />
        </View>
      ) : (
        isSplit && (
          <View style={styles.pane}>
            <EmptyState
              icon="file-document-outline"
              title="No paper open"
              hint="Choose one from the list to read it here."
            />
          </View>
        )
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, sizes }) => ({
  row: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  pane: { flex: 1 },
  listPane: {
    width: '44%',
    maxWidth: sizes.formWidth,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  compactListPane: { maxWidth: COMPACT_LIST_WIDTH },
  hidden: { display: 'none' },
}));
