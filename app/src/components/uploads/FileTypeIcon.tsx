import type { MediaType } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { AppText, Icon } from '../common';

const FORMAT_LABELS: Record<MediaType, string> = {
  'application/pdf': 'PDF',
  'image/heic': 'HEIC',
  'image/jpeg': 'JPG',
  'image/png': 'PNG',
};

interface FileTypeIconProps {
  mediaType: MediaType;
  size?: number;
  color?: ColorName;
}

/** An icon above the format's name. At its default size, it fits a table row's thumbnail. */
export function FileTypeIcon({
  mediaType,
  size = 18,
  color = 'primary',
}: FileTypeIconProps): ReactElement {
  const name = mediaType === 'application/pdf' ? 'file-document' : 'image';
  return (
    <View style={styles.container}>
      <Icon name={name} size={size} color={color} />
      <AppText variant="captionStrong" color={color} allowFontScaling={false} style={styles.label}>
        {FORMAT_LABELS[mediaType]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  label: { fontSize: 10, lineHeight: 14 },
});
