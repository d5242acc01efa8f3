import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ThumbnailImageProps } from '../components';

/** React Native's own `Image` writes to a disk cache that JavaScript cannot clear. */
export function ThumbnailImage({ source, onError }: ThumbnailImageProps): ReactElement {
  return <Image source={source} cachePolicy="memory" onError={onError} style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
