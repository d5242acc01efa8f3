import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useLayout } from '../../hooks/useLayout';
import { useModalSafeLayout } from '../../hooks/useModalSafeLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { ActionBar } from '../common';

const PANEL_WIDTH = 400;
const STACKED_PAGE_HEIGHT_RATIO = 0.42;

interface SortLayoutProps extends PropsWithChildren {
  notices: ReactNode;
  pages: ReactNode;
  status: ReactNode;
  actions: ReactNode;
}

/** Wide: the pages beside the form (`children`). Narrow: the pages above it. */
export function SortLayout({
  notices,
  pages,
  status,
  actions,
  children,
}: SortLayoutProps): ReactElement {
  const styles = useStyles(createStyles);
  const { KeyboardAwareScrollView } = useDevice().components;
  const isWide = useModalSafeLayout(useLayout().isWide);
  const { height } = useWindowDimensions();

  return (
    <View style={styles.columns}>
      {isWide && (
        <View style={styles.fill}>
          {notices}
          {pages}
        </View>
      )}
      <View style={[styles.panel, isWide ? styles.sidePanel : styles.fill]}>
        <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" style={styles.fill}>
          {!isWide && (
            <View>
              {status && <View style={styles.stackedStatus}>{status}</View>}
              {notices}
              <View style={{ height: height * STACKED_PAGE_HEIGHT_RATIO }}>{pages}</View>
            </View>
          )}
          <View style={styles.form}>{children}</View>
        </KeyboardAwareScrollView>
        <ActionBar>
          {isWide && status}
          {actions}
        </ActionBar>
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  panel: { backgroundColor: colors.card },
  sidePanel: {
    width: PANEL_WIDTH,
    maxWidth: '48%',
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  stackedStatus: { padding: spacing.sm },
  form: { gap: spacing.ms, padding: spacing.md },
}));
