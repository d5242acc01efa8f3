import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHasKeyboard } from '../../hooks/useHasKeyboard';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Button } from '../common';
import { KeyCap } from '../shortcuts/KeyCap';

interface SortActionsProps {
  folderName: string | undefined;
  onFile(): void;
  onSkip(): void;
}

export function SortActions({ folderName, onFile, onSkip }: SortActionsProps): ReactElement {
  const styles = useStyles(createStyles);
  const hasKeyboard = useHasKeyboard();
  const { isWide } = useLayout();

  return (
    <>
      <View style={styles.buttons}>
        <Button label="Skip" variant="outline" style={styles.skipButton} onPress={onSkip} />
        {/* Announces the type-ahead's selection while the focus is in a text field. */}
        <View aria-live="polite" style={styles.fileButton}>
          <Button label={folderName ? `File in ${folderName}` : 'File'} onPress={onFile} />
        </View>
      </View>
      {hasKeyboard && isWide && (
        <View style={styles.hints}>
          <KeyCap label="Shift + Enter" />
          <AppText variant="caption" color="textSecondary" style={styles.skipHint}>
            skips
          </AppText>
          <KeyCap label="Enter" />
          <AppText variant="caption" color="textSecondary">
            files
          </AppText>
        </View>
      )}
    </>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  skipButton: { paddingHorizontal: spacing.lg },
  fileButton: { flex: 1 },
  hints: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  skipHint: { flexGrow: 1 },
}));
