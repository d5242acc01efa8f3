import type { MediaType, Rotation } from '@drawerful/contract';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatFileSize } from '../../utils/format';
import { AppText, Touchable } from '../common';
import { FilePreview } from '../uploads/FilePreview';
import { FileTypeIcon } from '../uploads/FileTypeIcon';

/** US Letter proportions. Four tiles fit across a card on a 390-point screen. */
const TILE_SIZE = { width: 74, minHeight: 96 };
const WIDE_TILE_SIZE = { width: 100, minHeight: 130 };

export function useTileSize(): ViewStyle {
  return useLayout().isWide ? WIDE_TILE_SIZE : TILE_SIZE;
}

interface PageTileProps {
  fileKey: string;
  mediaType: MediaType;
  bytes: number;
  rotation?: Rotation;
  pageNumber: number;
  documentNumber: number;
  onSelect(fileKey: string): void;
}

/** Takes primitive props, so that editing one page of a long draft renders only that tile. */
export const PageTile = memo(function PageTile({
  fileKey,
  mediaType,
  bytes,
  rotation,
  pageNumber,
  documentNumber,
  onSelect,
}: PageTileProps): ReactElement {
  const styles = useStyles(createStyles);
  const tileSize = useTileSize();
  const fallback = (
    <View style={styles.fallback}>
      <FileTypeIcon mediaType={mediaType} size={24} />
      <AppText variant="caption" align="center">
        {formatFileSize(bytes)}
      </AppText>
    </View>
  );

  return (
    <Touchable
      aria-label={`Edit page ${pageNumber} of document ${documentNumber}`}
      style={[styles.tile, tileSize]}
      onPress={() => onSelect(fileKey)}
    >
      <FilePreview
        file={{ key: fileKey, mediaType, rotation }}
        fallback={fallback}
        style={styles.thumbnail}
      />
      <View style={styles.pageNumber}>
        <AppText variant="captionStrong" color="onViewer" align="center">
          {pageNumber}
        </AppText>
      </View>
    </Touchable>
  );
});

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  tile: { borderRadius: radii.md },
  thumbnail: { flex: 1 },
  fallback: { alignItems: 'center', paddingBottom: spacing.ms },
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
}));
