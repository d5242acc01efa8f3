import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { StoredFile } from '../../device/files';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatFileSize, joinDetails } from '../../utils/format';
import { AppText, Button, Sheet } from '../common';
import { FilePreview } from '../uploads/FilePreview';

const IMAGE_HEIGHT_RATIO = 0.55;

interface PagePreviewSheetProps {
  isVisible: boolean;
  title: string;
  file: StoredFile;
  onRemove(): void;
  onClose(): void;
}

export function PagePreviewSheet({
  isVisible,
  title,
  file,
  onRemove,
  onClose,
}: PagePreviewSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const isPdf = file.mediaType === 'application/pdf';

  return (
    <Sheet
      visible={isVisible}
      title={title}
      footer={
        <Button
          variant="dangerText"
          icon="delete-outline"
          label={isPdf ? 'Remove file' : 'Remove page'}
          onPress={onRemove}
        />
      }
      onClose={onClose}
    >
      <FilePreview
        file={file}
        resizeMode="contain"
        style={isPdf ? styles.pdf : [styles.image, { height: height * IMAGE_HEIGHT_RATIO }]}
      />
      <AppText variant="small" color="textSecondary" align="center">
        {joinDetails([file.name, formatFileSize(file.bytes)])}
      </AppText>
    </Sheet>
  );
}

const createStyles = defineStyles(({ colors, sizes }) => ({
  image: { borderWidth: 0, backgroundColor: colors.viewer },
  pdf: { height: sizes.thumbnail },
}));
