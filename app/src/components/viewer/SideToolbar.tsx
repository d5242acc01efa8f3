import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { ToolbarActionName, ToolbarActions } from './useToolbarActions';
import { ViewerActionButton } from './ViewerActionButton';

const TOOLBAR_WIDTH = 88;
const ACTION_GROUPS: ToolbarActionName[][] = [
  ['share', 'print', 'details', 'history'],
  ['rename', 'move', 'assign', 'lock'],
  ['addPage', 'editPages'],
];

export function SideToolbar({ actions }: { actions: ToolbarActions }): ReactElement {
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomInset();
  const visibleGroups = ACTION_GROUPS.filter((names) =>
    names.some((name) => !actions[name].isHidden),
  );

  return (
    <View role="group" aria-label="Paper actions" style={[styles.toolbar, { paddingBottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        {visibleGroups.map((names, index) => (
          <View key={names[0]} style={[styles.group, index > 0 && styles.divider]}>
            {names.map((name) => (
              <ViewerActionButton
                key={name}
                action={actions[name]}
                color={name === 'share' ? 'primary' : 'neutral'}
                style={styles.action}
              />
            ))}
          </View>
        ))}
        <View style={[styles.group, styles.lastGroup]}>
          <ViewerActionButton action={actions.delete} color="error" style={styles.action} />
        </View>
      </ScrollView>
    </View>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  toolbar: {
    width: TOOLBAR_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  group: { gap: spacing.sm, paddingVertical: spacing.sm },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  lastGroup: { marginTop: 'auto' },
  action: { paddingVertical: spacing.xs },
}));
