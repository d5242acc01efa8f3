import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/format';
import { AppText, Button } from '../common';
import type { PageEditor } from './usePageEditor';

export function SelectionSummary({ editor }: { editor: PageEditor }): ReactElement {
  const styles = useStyles(createStyles);
  const hasSelection = editor.selection.size > 0;
  return (
    <View style={styles.row}>
      <AppText aria-live="polite" variant="small" color="textSecondary" style={styles.text}>
        {hasSelection
          ? `${formatCount(editor.selection.size, 'page')} selected`
          : 'Select pages to change, or the page where a new paper starts.'}
      </AppText>
      <Button
        compact
        variant="text"
        label={hasSelection ? 'Select none' : 'Select all'}
        onPress={hasSelection ? editor.clearSelection : editor.selectAllPages}
      />
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
