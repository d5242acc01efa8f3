import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useScanStack } from '../../context/ScanStackContext';
import type { StoredFile } from '../../device/files';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Draft } from '../../services/scan/draft';
import { showStorageError } from '../../utils/storageError';
import { AppText, Icon, Touchable } from '../common';
import { FilePreview } from '../uploads/FilePreview';
import { PagePreviewSheet } from './PagePreviewSheet';

/** Four tiles fit across a card on a 390-point screen. */
const TILE_WIDTH = 74;
const LETTER_ASPECT_RATIO = 8.5 / 11;

interface PageGalleryProps {
  draft: Draft;
  documentNumber: number;
  onAddPage(): void;
}

/** A draft's page thumbnails. Each opens a preview from which the page can be removed. */
export function PageGallery({ draft, documentNumber, onAddPage }: PageGalleryProps): ReactElement {
  const styles = useStyles(createStyles);
  const stack = useScanStack();
  const [preview, setPreview] = useState<{ file: StoredFile; title: string } | null>(null);
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);

  function openPreview(file: StoredFile, pageNumber: number): void {
    setPreview({ file, title: `Page ${pageNumber} of ${draft.files.length}` });
    setIsPreviewVisible(true);
  }

  function removeFile(file: StoredFile): void {
    setIsPreviewVisible(false);
    stack.removeFile(draft.id, file.key).catch(showStorageError);
  }

  return (
    <View style={styles.gallery}>
      {draft.files.map((file, index) => (
        <Touchable
          key={file.key}
          aria-label={`Check or remove page ${index + 1} of document ${documentNumber}`}
          style={styles.tile}
          onPress={() => openPreview(file, index + 1)}
        >
          <FilePreview file={file} style={styles.thumbnail} />
          <View style={styles.pageNumber}>
            <AppText variant="captionStrong" color="onViewer" align="center">
              {index + 1}
            </AppText>
          </View>
        </Touchable>
      ))}
      <Touchable
        aria-label={`Add page to document ${documentNumber}`}
        style={[styles.tile, styles.addTile]}
        onPress={onAddPage}
      >
        <Icon name="plus" color="primary" />
        <AppText variant="captionStrong" color="primary" align="center">
          Add page
        </AppText>
      </Touchable>
      {preview && (
        <PagePreviewSheet
          {...preview}
          isVisible={isPreviewVisible}
          onRemove={() => removeFile(preview.file)}
          onClose={() => setIsPreviewVisible(false)}
        />
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    width: TILE_WIDTH,
    minHeight: TILE_WIDTH / LETTER_ASPECT_RATIO,
    borderRadius: radii.md,
  },
  thumbnail: { flex: 1 },
  pageNumber: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.viewer,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
}));
