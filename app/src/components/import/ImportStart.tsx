import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useDevice } from '../../context/DeviceContext';
import { useImport } from '../../context/ImportContext';
import type { TreeEntry } from '../../device/dragAndDrop';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { showErrorToast } from '../../utils/toast';
import { AppText, Button, Card, IconTile } from '../common';

export function ImportStart(): ReactElement {
  const styles = useStyles(createStyles);
  const { pickDirectory, pickFiles } = useDevice().picker;
  const { receiveEntries } = useImport();

  async function pickLooseFiles(): Promise<TreeEntry[]> {
    const files = await pickFiles();
    return files.map((file) => ({ directoryNames: [], name: file.name ?? '', file }));
  }

  function importFrom(pickEntries: () => Promise<TreeEntry[]>): void {
    pickEntries().then(
      (entries) => {
        if (entries.length > 0) receiveEntries(Promise.resolve(entries), {});
      },
      (error: unknown) => showErrorToast(getErrorMessage(error)),
    );
  }

  return (
    <Card style={[styles.card, pickDirectory && styles.dropZone]}>
      <IconTile icon="cloud-upload" size={56} round />
      <AppText variant="heading" align="center">
        {pickDirectory ? 'Drop files or a whole folder' : 'Bring in PDFs and photos'}
      </AppText>
      <AppText variant="small" color="textSecondary" align="center" style={styles.hint}>
        {pickDirectory
          ? "For a folder, you'll see where everything goes before anything is sent. Single files go to the Filing Basket."
          : 'Each file becomes a paper in the Filing Basket.'}
      </AppText>
      <View style={styles.buttons}>
        {pickDirectory && (
          <Button
            label="Choose a folder"
            icon="folder-open-outline"
            onPress={() => importFrom(pickDirectory)}
            style={styles.button}
          />
        )}
        <Button
          label="Choose files"
          icon="file-upload-outline"
          variant={pickDirectory ? 'secondary' : 'primary'}
          onPress={() => importFrom(pickLooseFiles)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  dropZone: { borderStyle: 'dashed', borderColor: colors.primary },
  hint: { maxWidth: 420 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    maxWidth: '100%',
    marginTop: spacing.sm,
  },
  button: { flexGrow: 1 },
}));
