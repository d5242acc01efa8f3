import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../common';
import type { SheetAction } from '../common/ActionSheet';
import { ToolbarButton } from '../common/ToolbarButton';
import {
  movePagesEarlier,
  movePagesLater,
  removePages,
  rotatePages,
  splitAtPages,
} from './pageEdits';
import type { PageEditor } from './usePageEditor';

function listActions(editor: PageEditor): SheetAction[] {
  const { draft, selection, isAllSelected, setDraft, clearSelection } = editor;
  const splitDraft = splitAtPages(draft, selection);
  return [
    {
      label: 'Rotate',
      icon: 'rotate-right',
      onPress: () => setDraft(rotatePages(draft, selection)),
    },
    {
      label: 'Earlier',
      icon: 'arrow-left',
      onPress: () => setDraft(movePagesEarlier(draft, selection)),
    },
    {
      label: 'Later',
      icon: 'arrow-right',
      onPress: () => setDraft(movePagesLater(draft, selection)),
    },
    {
      label: 'Split here',
      icon: 'call-split',
      disabled: splitDraft.parts.length === draft.parts.length,
      onPress() {
        setDraft(splitDraft);
        clearSelection();
      },
    },
    {
      label: 'Remove',
      icon: 'delete-outline',
      destructive: true,
      disabled: isAllSelected,
      onPress() {
        setDraft(removePages(draft, selection));
        clearSelection();
      },
    },
  ];
}

export function PageToolbar({ editor }: { editor: PageEditor }): ReactElement {
  return (
    <ActionBar>
      <View role="group" aria-label="Page actions" style={styles.actions}>
        {listActions(editor).map(({ label, icon, disabled, destructive, onPress }) => (
          <ToolbarButton
            key={label}
            label={label}
            icon={icon}
            color={destructive ? 'error' : 'primary'}
            disabled={disabled || editor.selection.size === 0}
            style={styles.action}
            onPress={() => onPress()}
          />
        ))}
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
