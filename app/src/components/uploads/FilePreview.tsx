import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import type { StoredFile } from '../../device/files';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Icon } from '../common';

interface FilePreviewProps {
  file: StoredFile;
  resizeMode?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

/** Shows a stored image. A PDF, or an image that the platform cannot decode, shows an icon. */
export function FilePreview({ file, resizeMode = 'cover', style }: FilePreviewProps): ReactElement {
  const styles = useStyles(createStyles);
  const { files } = useDevice();
  const [uri, setUri] = useState<string | null>(null);
  const isPdf = file.mediaType === 'application/pdf';

  useEffect(() => {
    if (isPdf) return;
    const pendingPreview = files.openPreview(file.key).catch(() => null);
    void pendingPreview.then((preview) => setUri(preview?.uri ?? null));
    return () => void pendingPreview.then((preview) => preview?.release());
  }, [files, file.key, isPdf]);

  // react-native-web reloads the image whenever the identity of `onError` changes.
  const clearUri = useCallback(() => setUri(null), []);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && !isPdf ? (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
          onError={clearUri}
        />
      ) : (
        <Icon
          name={isPdf ? 'file-pdf-box' : 'image'}
          size={28}
          color={isPdf ? 'error' : 'textSecondary'}
        />
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, tints }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: tints.neutral,
  },
}));
