import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { CaptureSource } from '../../services/scan/captureFiles';
import { Button } from '../common';

export function ImportButtons({
  onCapture,
}: {
  onCapture(source: CaptureSource): void;
}): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <Button
        compact
        variant="text"
        icon="image"
        label="Choose photos"
        onPress={() => onCapture('photos')}
      />
      <Button
        compact
        variant="text"
        icon="upload"
        label="Choose files"
        onPress={() => onCapture('files')}
      />
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
}));
