import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { ToolbarActionName, ToolbarActions } from './useToolbarActions';
import { ViewerActionButton } from './ViewerActionButton';

const MAX_ACTION_WIDTH = 112;
const FILED_ACTION_NAMES: ToolbarActionName[] = ['rename', 'move', 'addPage', 'share', 'history'];
const BASKET_ACTION_NAMES: ToolbarActionName[] = [
  'addPage',
  'editPages',
  'print',
  'share',
  'history',
];

interface BottomToolbarProps {
  actions: ToolbarActions;
  isFiled: boolean;
}

/** Has room for five actions. `DetailsPanel` has the others. */
export function BottomToolbar({ actions, isFiled }: BottomToolbarProps): ReactElement {
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomInset();
  const actionNames = isFiled ? FILED_ACTION_NAMES : BASKET_ACTION_NAMES;

  return (
    <View role="group" aria-label="Paper actions" style={[styles.toolbar, { paddingBottom }]}>
      {actionNames.map((name) => (
        <ViewerActionButton key={name} action={actions[name]} style={styles.action} />
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors, sizes }) => ({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  action: { flex: 1, maxWidth: MAX_ACTION_WIDTH, minHeight: sizes.tabBarHeight },
}));
