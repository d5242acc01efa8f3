import type { MediaType, Rotation } from '@drawerful/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Touchable } from '../common';
import { FilePreview } from '../uploads/FilePreview';

/** US Letter proportions. Four tiles fit across a card on a 390-point screen. */
export const TILE_SIZE = { width: 74, minHeight: 96 } as const;

interface PageTileProps {
  fileKey: string;
  mediaType: MediaType;
  rotation?: Rotation;
  pageNumber: number;
  documentNumber: number;
  onSelect(fileKey: string): void;
}

/** Takes primitive props, so that editing one page of a long draft renders only that tile. */
export const PageTile = memo(function PageTile({
  fileKey,
  mediaType,
  rotation,
  pageNumber,
  documentNumber,
  onSelect,
}: PageTileProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={`Edit page ${pageNumber} of document ${documentNumber}`}
      style={styles.tile}
      onPress={() => onSelect(fileKey)}
    >
      <FilePreview file={{ key: fileKey, mediaType, rotation }} style={styles.thumbnail} />
      <View style={styles.pageNumber}>
        <AppText variant="captionStrong" color="onViewer" align="center">
          {pageNumber}
        </AppText>
      </View>
    </Touchable>
  );
});

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  tile: { ...TILE_SIZE, borderRadius: radii.md },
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
}));
