import type { DocumentSummary } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useApi } from '../../context/ApiContext';
import { useDevice } from '../../context/DeviceContext';
import { useAccessCheck } from '../../hooks/useAccessCheck';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Icon } from '../common';

type ThumbnailDocument = Pick<DocumentSummary, 'id' | 'firstPage' | 'needsPassword'>;

interface DocumentThumbnailProps {
  document: ThumbnailDocument;
  style?: StyleProp<ViewStyle>;
}

export function DocumentThumbnail({ document, style }: DocumentThumbnailProps): ReactElement {
  const styles = useStyles(createStyles);
  const api = useApi();
  const { ThumbnailImage } = useDevice().components;
  const [hasFailed, setHasFailed] = useState(false);
  const { id, firstPage, needsPassword } = document;
  const checkAccess = useAccessCheck(id);

  function handleError(): void {
    setHasFailed(true);
    checkAccess();
  }

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {firstPage && !needsPassword && !hasFailed ? (
        <ThumbnailImage
          source={api.pages.getImageSource(id, firstPage, 'thumb')}
          onError={handleError}
        />
      ) : (
        <Icon name={needsPassword ? 'file-lock' : 'file-document'} size={22} color="primary" />
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, tints }) => ({
  frame: {
    width: 40,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tints.primary,
  },
}));
