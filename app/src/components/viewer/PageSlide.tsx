import type { Page } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useApi } from '../../context/ApiContext';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { useAccessCheck } from '../../hooks/useAccessCheck';
import { fitSize, type Size } from '../../utils/zoom';
import { Button } from '../common';
import { PagerMessage } from './PagerMessage';

interface PageSlideProps {
  documentId: string;
  page: Page;
  label: string;
  viewportSize: Size;
  isActive: boolean;
  scale: number;
  onScaleChange(scale: number): void;
}

export function PageSlide({
  documentId,
  page,
  label,
  viewportSize,
  isActive,
  scale,
  onScaleChange,
}: PageSlideProps): ReactElement {
  const api = useApi();
  const { colors, spacing } = useTheme();
  const { ZoomablePage } = useDevice().components;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const checkAccess = useAccessCheck(documentId);
  const bounds = {
    width: viewportSize.width - 2 * spacing.ms,
    height: viewportSize.height - 2 * spacing.ms,
  };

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
          label={label}
          fittedSize={fitSize(page, bounds)}
          scale={scale}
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
