import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StoredFile } from '../../device/files';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon, Touchable } from '../common';
import { PageTile, TILE_SIZE } from './PageTile';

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

  return (
    <View style={styles.gallery}>
      {files.map(({ key, mediaType, rotation }, index) => (
        <PageTile
          key={key}
          fileKey={key}
          mediaType={mediaType}
          rotation={rotation}
          pageNumber={index + 1}
          documentNumber={documentNumber}
          onSelect={onSelectPage}
        />
      ))}
      <Touchable
        aria-label={`Add page to document ${documentNumber}`}
        style={styles.addTile}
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
    ...TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.md,
  },
}));
