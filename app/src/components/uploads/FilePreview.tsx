import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import type { StoredFile } from '../../device/files';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { FileTypeIcon } from './FileTypeIcon';

interface FilePreviewProps {
  file: Pick<StoredFile, 'key' | 'mediaType' | 'rotation'>;
  /** "cover" crops a thumbnail; "contain" shows the whole image at full resolution. */
  resizeMode?: 'cover' | 'contain';
  /** Replaces the icon of a file that cannot be displayed. */
  fallback?: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** Shows a stored image. A PDF, or an image that the platform cannot decode, shows its type. */
export function FilePreview({
  file,
  resizeMode = 'cover',
  fallback,
  style,
}: FilePreviewProps): ReactElement {
  const styles = useStyles(createStyles);
  const { files } = useDevice();
  // Undefined while the image loads, and null if it failed to.
  const [uri, setUri] = useState<string | null>();
  const [frameSize, handleLayout] = useMeasuredSize();
  const isPdf = file.mediaType === 'application/pdf';
  const showsFallback = isPdf || uri === null;
  const imageSize = resizeMode === 'cover' ? 'thumb' : 'full';
  const { rotation = 0 } = file;
  // An image rotated by 90 or 270 degrees is laid out with the frame's sides swapped.
  const swappedSize = rotation % 180 !== 0 &&
    frameSize && { width: frameSize.height, height: frameSize.width };

  useEffect(() => {
    if (isPdf) return;
    const pendingPreview = files.openPreview(file.key, imageSize).catch(() => null);
    void pendingPreview.then((preview) => setUri(preview?.uri ?? null));
    return () => void pendingPreview.then((preview) => preview?.release());
  }, [files, file.key, imageSize, isPdf]);

  // react-native-web reloads the image whenever the identity of `onError` changes.
  const clearUri = useCallback(() => setUri(null), []);

  const placeholder = showsFallback && (fallback ?? <FileTypeIcon mediaType={file.mediaType} />);

  return (
    <View aria-hidden style={[styles.frame, style]} onLayout={handleLayout}>
      {uri && !isPdf ? (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          style={[styles.image, swappedSize, { transform: [{ rotate: `${rotation}deg` }] }]}
          onError={clearUri}
        />
      ) : (
        placeholder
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
    backgroundColor: tints.primary,
    // A browser drops a click if the image replaces the placeholder between press and release.
    pointerEvents: 'none',
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
