import type { Page } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import { useApi } from '../../context/ApiContext';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { useAccessCheck } from '../../hooks/useAccessCheck';
import { fitSize, needsLargeImage, type Size } from '../../utils/zoom';
import { Button } from '../common';
import { PagerMessage } from './PagerMessage';
import { getPageBounds } from './viewerLayout';

interface PageSlideProps {
  documentId: string;
  page: Page;
  label: string;
  viewportSize: Size;
  isActive: boolean;
  scale: number;
  isTopAligned: boolean;
  onScaleChange(scale: number): void;
}

export function PageSlide({
  documentId,
  page,
  label,
  viewportSize,
  isActive,
  scale,
  isTopAligned,
  onScaleChange,
}: PageSlideProps): ReactElement {
  const api = useApi();
  const { colors } = useTheme();
  const { ZoomablePage } = useDevice().components;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const checkAccess = useAccessCheck(documentId);
  const fittedSize = fitSize(page, getPageBounds(viewportSize));

  // The large image is kept after zooming out, to avoid a second download, until the page is left.
  const [hasLargeImage, setHasLargeImage] = useState(false);
  const showsLargeImage =
    isActive && (hasLargeImage || needsLargeImage(fittedSize, scale * PixelRatio.get()));
  if (showsLargeImage !== hasLargeImage) setHasLargeImage(showsLargeImage);

  function handleError(): void {
    setStatus('failed');
    checkAccess();
  }

  return (
    <View aria-hidden={!isActive} style={[styles.slide, viewportSize]}>
      {status === 'loading' && (
        <ActivityIndicator
          aria-label="Loading page"
          color={colors.onViewer}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'failed' ? (
        <PagerMessage
          icon="cloud-off-outline"
          title="This page didn't load"
          hint="Check your connection."
        >
          <Button label="Try again" variant="secondary" onPress={() => setStatus('loading')} />
        </PagerMessage>
      ) : (
        <ZoomablePage
          source={api.pages.getImageSource(documentId, page, 'full')}
          detailSource={
            showsLargeImage ? api.pages.getImageSource(documentId, page, 'large') : undefined
          }
          label={label}
          fittedSize={fittedSize}
          scale={scale}
          isTopAligned={isTopAligned}
          isActive={isActive}
          onScaleChange={onScaleChange}
          onLoad={() => setStatus('loaded')}
          onError={handleError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { overflow: 'hidden' },
});
