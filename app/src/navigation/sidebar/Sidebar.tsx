import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText, BrandMark, Button } from '../../components/common';
import { useCabinet } from '../../hooks/useCabinet';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { TABS, useTabCounts, type TabName } from '../tabs';
import type { SidebarSelection } from './selection';
import { SidebarDrawer } from './SidebarDrawer';
import { SidebarItem } from './SidebarItem';
import { SidebarTools } from './SidebarTools';

export function Sidebar({ selection }: { selection: SidebarSelection }): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { data: cabinet } = useCabinet();
  const tabCounts = useTabCounts();

  function renderTab(name: TabName): ReactElement {
    return (
      <SidebarItem
        {...TABS[name]}
        count={tabCounts[name]}
        isSelected={selection.routeName === name}
        destination={{ screen: 'Tabs', params: { screen: name } }}
      />
    );
  }

  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={styles.sidebar}>
      <View style={styles.top}>
        <View style={styles.brand}>
          <BrandMark size={32} />
          <AppText variant="title">Drawerful</AppText>
        </View>
        <Button
          label="Scan"
          icon="line-scan"
          onPress={() => navigation.navigate('Scan', { folderId: selection.folderId })}
        />
      </View>
      <ScrollView contentContainerStyle={styles.items}>
        <SidebarItem
          label="Search"
          icon="magnify"
          isSelected={selection.routeName === 'Search'}
          destination={{ screen: 'Search', params: {} }}
        />
        {renderTab('Cabinet')}
        {renderTab('FilingBasket')}
        {renderTab('ReviewBasket')}
        {Boolean(cabinet?.drawers.length) && <View style={styles.divider} />}
        {cabinet?.drawers.map((drawer, index) => (
          <SidebarDrawer
            key={drawer.id}
            drawer={drawer}
            folders={cabinet.folders.filter((folder) => folder.drawerId === drawer.id)}
            selection={selection}
            isInitiallyExpanded={index === 0}
          />
        ))}
      </ScrollView>
      <View style={styles.bottom}>
        <SidebarTools routeName={selection.routeName} />
        {renderTab('Account')}
      </View>
    </SafeAreaView>
  );
}

const createStyles = defineStyles(({ colors, sizes, spacing }) => ({
  sidebar: {
    width: sizes.sidebarWidth,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  top: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm, gap: spacing.xs },
  brand: {
    minHeight: sizes.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
  },
  items: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  divider: { height: 1, margin: spacing.sm, backgroundColor: colors.border },
  bottom: { padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
