import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useBottomInset } from '../../hooks/useBottomInset';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { ToolbarButton } from '../common/ToolbarButton';

const MAX_ACTION_WIDTH = 112;
const SIDE_TOOLBAR_WIDTH = 84;

export interface ToolbarAction {
  label: string;
  icon: IconName;
  isHidden?: boolean;
  isBusy?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionToolbarProps {
  actions: ToolbarAction[];
  position: 'bottom' | 'side';
}

export function ActionToolbar({ actions, position }: ActionToolbarProps): ReactElement {
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomInset();
  const isAtBottom = position === 'bottom';

  function renderAction({
    label,
    icon,
    isBusy,
    isDestructive,
    onPress,
  }: ToolbarAction): ReactElement {
    return (
      <ToolbarButton
        key={label}
        label={label}
        icon={icon}
        color={isDestructive ? 'error' : 'primary'}
        aria-label={label}
        isBusy={isBusy}
        disabled={isBusy}
        style={[
          styles.action,
          isAtBottom ? styles.bottomAction : styles.sideAction,
          isDestructive && styles.destructiveAction,
        ]}
        onPress={onPress}
      />
    );
  }

  const buttons = actions.filter((action) => !action.isHidden).map(renderAction);
  return (
    <View
      role="group"
      aria-label="Paper actions"
      style={[styles.toolbar, isAtBottom ? styles.bottom : styles.side, { paddingBottom }]}
    >
      {isAtBottom ? (
        buttons
      ) : (
        <ScrollView contentContainerStyle={styles.sideContent}>{buttons}</ScrollView>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, sizes, spacing }) => ({
  toolbar: { borderColor: colors.border, backgroundColor: colors.card },
  bottom: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  side: { width: SIDE_TOOLBAR_WIDTH, borderLeftWidth: 1 },
  sideContent: { flexGrow: 1, padding: spacing.xs },
  action: {
    minHeight: sizes.tabBarHeight,
  },
  bottomAction: { flex: 1, maxWidth: MAX_ACTION_WIDTH },
  sideAction: { paddingVertical: spacing.sm },
  destructiveAction: { marginTop: 'auto' },
}));
