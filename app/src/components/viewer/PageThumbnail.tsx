import type { Page } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useApi } from '../../context/ApiContext';
import { useDevice } from '../../context/DeviceContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../utils/format';
import { fitSize, type Size } from '../../utils/zoom';
import { AppText, Icon, Touchable } from '../common';

export const THUMBNAIL_CELL_SIZE: Size = { width: 80, height: 116 };
const IMAGE_BOUNDS: Size = { width: 62, height: 80 };
/** The cell's height is fixed, so that the list can scroll to a page without measuring. */
const MAX_FONT_SCALE = 1.5;

interface PageThumbnailProps {
  documentId: string;
  page: Page;
  pageNumber: number;
  isCurrent: boolean;
  onPress(): void;
}

export function PageThumbnail({
  documentId,
  page,
  pageNumber,
  isCurrent,
  onPress,
}: PageThumbnailProps): ReactElement {
  const styles = useStyles(createStyles);
  const api = useApi();
  const { components, keyboard } = useDevice();
  const { ThumbnailImage } = components;
  const [hasFailed, setHasFailed] = useState(false);
  const pageNumberText = formatNumber(pageNumber);

  return (
    <Touchable
      aria-label={`${isCurrent ? 'Showing' : 'Show'} page ${pageNumberText}`}
      // One tab stop: the list would otherwise mount a new one on each Tab, up to its last page.
      tabIndex={isCurrent || !keyboard ? 0 : -1}
      style={[styles.cell, isCurrent && styles.currentCell]}
      onPress={() => onPress()}
    >
      <View aria-hidden style={styles.imageArea}>
        <View style={[styles.frame, isCurrent && styles.currentFrame, fitSize(page, IMAGE_BOUNDS)]}>
          {hasFailed ? (
            <Icon name="file-document-outline" />
          ) : (
            <ThumbnailImage
              source={api.pages.getImageSource(documentId, page, 'thumb')}
              onError={() => setHasFailed(true)}
            />
          )}
        </View>
      </View>
      <AppText
        variant="captionStrong"
        color={isCurrent ? 'primary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {pageNumberText}
      </AppText>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing, tints }) => ({
  cell: {
    ...THUMBNAIL_CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
    outlineOffset: -spacing.xxs,
  },
  currentCell: { backgroundColor: tints.primary },
  imageArea: { ...IMAGE_BOUNDS, alignItems: 'center', justifyContent: 'center' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: tints.neutral,
  },
  currentFrame: { borderWidth: 2, borderColor: colors.primary },
}));
