import type { LayoutPage } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useApi } from '../../context/ApiContext';
import { useDevice } from '../../context/DeviceContext';
import { useAccessCheck } from '../../hooks/useAccessCheck';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Icon } from '../common';

export interface LayoutThumbnailProps {
  documentId: string;
  page: LayoutPage;
  /** The side of the square frame, in which the page fits at every rotation. */
  size: number;
}

export function LayoutThumbnail({ documentId, page, size }: LayoutThumbnailProps): ReactElement {
  const styles = useStyles(createStyles);
  const api = useApi();
  const { ThumbnailImage } = useDevice().components;
  const [hasFailed, setHasFailed] = useState(false);
  const checkAccess = useAccessCheck(documentId);
  const scale = size / Math.max(page.width, page.height);
  const geometry = {
    width: page.width * scale,
    height: page.height * scale,
    transform: [{ rotate: `${page.rotation}deg` }],
  };

  function handleError(): void {
    setHasFailed(true);
    checkAccess();
  }

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {hasFailed ? (
        <Icon name="file-document-outline" size={48} color="textSecondary" />
      ) : (
        <View style={[styles.page, geometry]}>
          <ThumbnailImage
            source={api.pageTools.getThumbnailSource(documentId, page.index)}
            onError={handleError}
          />
        </View>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  page: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: colors.paper,
  },
}));
