import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../utils/format';
import { clampScale, MAX_SCALE, MIN_SCALE } from '../../utils/zoom';
import { AppText, IconButton, Touchable } from '../common';
import { GoToPageSheet } from './GoToPageSheet';
import { PAGER_TOOLBAR_HEIGHT } from './viewerLayout';

const ZOOM_STEP = 1.5;

interface PagerToolbarProps {
  position: number;
  pageCount: number;
  scale: number;
  isExpanded: boolean;
  onPositionChange(position: number): void;
  onScaleChange(scale: number): void;
  /** Omit it when there are no details to hide. */
  onExpandedChange?(isExpanded: boolean): void;
}

export function PagerToolbar({
  position,
  pageCount,
  scale,
  isExpanded,
  onPositionChange,
  onScaleChange,
  onExpandedChange,
}: PagerToolbarProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const counterText = `${formatNumber(position + 1)} of ${formatNumber(pageCount)}`;
  const counter = (
    <AppText variant="label" color="onViewer" aria-live="polite" style={styles.counterText}>
      {counterText}
    </AppText>
  );

  return (
    <View style={styles.toolbar}>
      {pageCount === 1 ? (
        <View style={styles.singlePage}>{counter}</View>
      ) : (
        <View style={styles.group}>
          <IconButton
            icon="chevron-left"
            label="Previous page"
            color="onViewer"
            disabled={position === 0}
            onPress={() => onPositionChange(position - 1)}
          />
          <Touchable
            aria-label={`Go to page, ${counterText}`}
            style={styles.counterButton}
            onPress={() => setIsSheetVisible(true)}
          >
            {counter}
          </Touchable>
          <IconButton
            icon="chevron-right"
            label="Next page"
            color="onViewer"
            disabled={position === pageCount - 1}
            onPress={() => onPositionChange(position + 1)}
          />
        </View>
      )}
      <View style={styles.group}>
        <IconButton
          icon="magnify-minus-outline"
          label="Zoom out"
          color="onViewer"
          disabled={scale <= MIN_SCALE}
          onPress={() => onScaleChange(clampScale(scale / ZOOM_STEP))}
        />
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          color="onViewer"
          disabled={scale >= MAX_SCALE}
          onPress={() => onScaleChange(clampScale(scale * ZOOM_STEP))}
        />
        {onExpandedChange && (
          <IconButton
            icon={isExpanded ? 'fullscreen-exit' : 'fullscreen'}
            label={isExpanded ? 'Show details' : 'Hide details'}
            color="onViewer"
            onPress={() => onExpandedChange(!isExpanded)}
          />
        )}
      </View>
      <GoToPageSheet
        isVisible={isSheetVisible}
        pageCount={pageCount}
        onSelect={onPositionChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const createStyles = defineStyles(({ radii, sizes, spacing }) => ({
  toolbar: {
    minHeight: PAGER_TOOLBAR_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  group: { flexDirection: 'row', alignItems: 'center' },
  singlePage: { paddingHorizontal: spacing.ms },
  counterButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  counterText: { fontVariant: ['tabular-nums'] },
}));
