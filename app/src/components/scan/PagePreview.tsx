import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { StoredFile } from '../../device/files';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, IconButton } from '../common';
import { FilePreview } from '../uploads/FilePreview';
import { PreviewUnavailable } from './PreviewUnavailable';

/** The window height that the enclosing sheet's header, pager and actions need. */
const RESERVED_HEIGHT = 400;
const MIN_IMAGE_HEIGHT = 200;

interface PagePreviewProps {
  files: StoredFile[];
  index: number;
  onSelect(fileKey: string): void;
}

/** A large view of `files[index]`, with buttons to its neighbors. */
export function PagePreview({ files, index, onSelect }: PagePreviewProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const height = Math.max(MIN_IMAGE_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT);
  const file = files[index];
  const previousFile = files[index - 1];
  const nextFile = files[index + 1];
  if (!file) return null;
  const fallback = <PreviewUnavailable file={file} isOnViewer />;

  return (
    <View style={styles.viewer}>
      {file.mediaType === 'application/pdf' ? (
        <View style={[styles.pdf, { height }]}>{fallback}</View>
      ) : (
        <FilePreview
          key={file.key}
          file={file}
          resizeMode="contain"
          fallback={fallback}
          style={[styles.image, { height }]}
        />
      )}
      {files.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label="Previous page"
            color="onViewer"
            disabled={!previousFile}
            onPress={() => previousFile && onSelect(previousFile.key)}
          />
          <AppText variant="label" color="onViewer" aria-live="polite">
            {`Page ${index + 1} of ${files.length}`}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next page"
            color="onViewer"
            disabled={!nextFile}
            onPress={() => nextFile && onSelect(nextFile.key)}
          />
        </View>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  viewer: {
    padding: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.viewer,
  },
  image: { borderWidth: 0, borderRadius: 0, backgroundColor: colors.viewer },
  pdf: { justifyContent: 'center' },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
