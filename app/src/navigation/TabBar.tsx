import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/common';
import { defineStyles, useStyles } from '../hooks/useStyles';
import { formatCount } from '../utils/format';
import { TABS, useTabCounts, type TabName } from './tabs';

const MAX_BADGE_COUNT = 99;
const MAX_FONT_SCALE = 1.3;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const count = useTabCounts()[name] ?? 0;
  const { label, icon } = TABS[name];
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count > 0 ? `${label}, ${formatCount(count, 'paper')}` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} size={26} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
      {count > 0 && (
        <View style={styles.badge}>
          <AppText variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          onPress={() => {
            // `useScrollToTop` listens for this event.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flex: 1,
    minHeight: sizes.tabBarHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    left: '50%',
    minWidth: 20,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));
