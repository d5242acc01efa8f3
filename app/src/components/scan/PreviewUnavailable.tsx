import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StoredFile } from '../../device/files';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatFileSize } from '../../utils/format';
import { AppText } from '../common';
import { FileTypeIcon } from '../uploads/FileTypeIcon';

interface PreviewUnavailableProps {
  file: StoredFile;
  /** Uses the colors for the viewer's dark background. */
  isOnViewer?: boolean;
}

/** Describes a file that only the server can render: a PDF, or a HEIC image in most browsers. */
export function PreviewUnavailable({ file, isOnViewer }: PreviewUnavailableProps): ReactElement {
  const styles = useStyles(createStyles);
  const textColor = isOnViewer ? 'onViewer' : 'text';

  return (
    <View style={styles.container}>
      <FileTypeIcon
        mediaType={file.mediaType}
        size={48}
        color={isOnViewer ? 'onViewer' : 'primary'}
      />
      <AppText
        variant="label"
        color={textColor}
        align="center"
        numberOfLines={3}
        style={styles.name}
      >
        {file.name}
      </AppText>
      <AppText variant="caption" color={textColor} align="center">
        {formatFileSize(file.bytes)}. The preview appears once it's sent.
      </AppText>
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  name: { alignSelf: 'stretch' },
}));
