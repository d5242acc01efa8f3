import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StoredFile } from '../../device/files';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon, Touchable } from '../common';
import { PageTile, useTileSize } from './PageTile';

interface PageGalleryProps {
  files: StoredFile[];
  documentNumber: number;
  onSelectPage(fileKey: string): void;
  onAddPage(): void;
}

export function PageGallery({
  files,
  documentNumber,
  onSelectPage,
  onAddPage,
}: PageGalleryProps): ReactElement {
  const styles = useStyles(createStyles);
  const tileSize = useTileSize();

  return (
    <View style={styles.gallery}>
      {files.map(({ key, mediaType, bytes, rotation }, index) => (
        <PageTile
          key={key}
          fileKey={key}
          mediaType={mediaType}
          bytes={bytes}
          rotation={rotation}
          pageNumber={index + 1}
          documentNumber={documentNumber}
          onSelect={onSelectPage}
        />
      ))}
      <Touchable
        aria-label={`Add page to document ${documentNumber}`}
        style={[styles.addTile, tileSize]}
        onPress={onAddPage}
      >
        <Icon name="plus" color="primary" />
        <AppText variant="captionStrong" color="primary" align="center">
          Add page
        </AppText>
      </Touchable>
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.md,
  },
}));
