import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon, Touchable } from '../common';

const ICON_SIZE = 24;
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
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const isAtBottom = position === 'bottom';

  function renderAction({
    label,
    icon,
    isBusy,
    isDestructive,
    onPress,
  }: ToolbarAction): ReactElement {
    const color = isDestructive ? 'error' : 'primary';
    return (
      <Touchable
        key={label}
        aria-label={label}
        aria-busy={isBusy}
        disabled={isBusy}
        style={[
          styles.action,
          isAtBottom ? styles.bottomAction : styles.sideAction,
          isDestructive && styles.destructiveAction,
        ]}
        onPress={onPress}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} />
        ) : (
          <Icon name={icon} size={ICON_SIZE} color={color} />
        )}
        <AppText variant="captionStrong" color={color} align="center">
          {label}
        </AppText>
      </Touchable>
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

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  toolbar: { borderColor: colors.border, backgroundColor: colors.card },
  bottom: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  side: { width: SIDE_TOOLBAR_WIDTH, borderLeftWidth: 1 },
  sideContent: { flexGrow: 1, padding: spacing.xs },
  action: {
    minHeight: sizes.tabBarHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md,
  },
  bottomAction: { flex: 1, maxWidth: MAX_ACTION_WIDTH },
  sideAction: { paddingVertical: spacing.sm },
  destructiveAction: { marginTop: 'auto' },
  spinner: { height: ICON_SIZE },
}));
