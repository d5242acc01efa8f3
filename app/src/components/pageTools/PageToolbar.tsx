import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { ActionBar, AppText, Icon, Touchable } from '../common';
import type { SheetAction } from '../common/ActionSheet';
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
  const styles = useStyles(createStyles);
  return (
    <ActionBar>
      <View role="group" aria-label="Page actions" style={styles.actions}>
        {listActions(editor).map(({ label, icon, disabled, destructive, onPress }) => {
          const color = destructive ? 'error' : 'primary';
          return (
            <Touchable
              key={label}
              disabled={disabled || editor.selection.size === 0}
              style={styles.action}
              onPress={() => onPress()}
            >
              {icon && <Icon name={icon} color={color} />}
              <AppText variant="captionStrong" color={color} align="center">
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ActionBar>
  );
}

const createStyles = defineStyles(({ radii, spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md,
  },
}));
