import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon, Touchable } from '../common';

const ICON_SIZE = 24;
const MAX_ACTION_WIDTH = 112;

export interface ToolbarAction {
  label: string;
  icon: IconName;
  isHidden?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

export function ActionToolbar({ actions }: { actions: ToolbarAction[] }): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const visibleActions = actions.filter((action) => !action.isHidden);

  return (
    <View role="group" aria-label="Paper actions" style={[styles.toolbar, { paddingBottom }]}>
      {visibleActions.map(({ label, icon, isBusy, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          aria-busy={isBusy}
          disabled={isBusy}
          style={styles.action}
          onPress={onPress}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
          ) : (
            <Icon name={icon} size={ICON_SIZE} color="primary" />
          )}
          <AppText variant="captionStrong" color="primary" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: {
    flex: 1,
    maxWidth: MAX_ACTION_WIDTH,
    minHeight: sizes.tabBarHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md,
  },
  spinner: { height: ICON_SIZE },
}));
