import type { NavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { getSidebarSelection } from './selection';
import { Sidebar } from './Sidebar';

export function SidebarLayout({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactElement {
  const styles = useStyles(createStyles);
  const { isWide } = useLayout();
  return (
    <View style={styles.row}>
      {isWide && <Sidebar selection={getSidebarSelection(state)} />}
      <View role="main" style={styles.content}>
        {children}
      </View>
    </View>
  );
}

const createStyles = defineStyles(() => ({
  row: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, overflow: 'hidden' },
}));
