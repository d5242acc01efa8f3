import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../utils/format';
import { AppText, IconButton, Touchable } from '../common';
import { GoToPageSheet } from './GoToPageSheet';

interface PageNavigationProps {
  document: DocumentDetail;
  position: number;
  onPositionChange(position: number): void;
}

export function PageNavigation({
  document,
  position,
  onPositionChange,
}: PageNavigationProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const pageCount = document.pages.length;
  const counterText = `${formatNumber(position + 1)} of ${formatNumber(pageCount)}`;
  const counter = (
    <AppText variant="label" color="onViewer" aria-live="polite" style={styles.counterText}>
      {counterText}
    </AppText>
  );

  if (pageCount === 1) return <View style={styles.singlePage}>{counter}</View>;
  return (
    <>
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
      <GoToPageSheet
        document={document}
        position={position}
        isVisible={isSheetVisible}
        onSelect={onPositionChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const createStyles = defineStyles(({ radii, spacing }) => ({
  singlePage: { paddingHorizontal: spacing.ms },
  counterButton: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
  counterText: { fontVariant: ['tabular-nums'] },
}));
