import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Button, Icon, Touchable } from '../common';
import { LayoutThumbnail, type LayoutThumbnailProps } from './LayoutThumbnail';

const BORDER_WIDTH = 2;
const TILE_INSET = 2 * (spacing.sm + BORDER_WIDTH);

interface TileProps extends Omit<LayoutThumbnailProps, 'size'> {
  width: number;
  onPress(): void;
}

interface CurrentPageTileProps extends TileProps {
  pageNumber: number;
  isSelected: boolean;
}

export function CurrentPageTile({
  documentId,
  page,
  width,
  pageNumber,
  isSelected,
  onPress,
}: CurrentPageTileProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected, { width }]}
      onPress={() => onPress()}
    >
      <LayoutThumbnail documentId={documentId} page={page} size={width - TILE_INSET} />
      <View style={styles.caption}>
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={20}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
        <AppText variant="label">{`Page ${pageNumber}`}</AppText>
      </View>
    </Touchable>
  );
}

export function RemovedPageTile({ documentId, page, width, onPress }: TileProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.tile, styles.removed, { width }]}>
      <LayoutThumbnail documentId={documentId} page={page} size={width - TILE_INSET} />
      <Button compact variant="text" label="Bring back" onPress={onPress} />
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, tints }) => ({
  tile: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: tints.primary },
  removed: { borderStyle: 'dashed', backgroundColor: colors.page },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
