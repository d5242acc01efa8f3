import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { ButtonRow } from './ButtonRow';

interface ActionBarProps extends PropsWithChildren {
  /** A row of buttons fills a narrow screen, and is right-aligned on a wide one. */
  direction?: 'row' | 'column';
  /** Shown above the buttons. */
  notice?: ReactNode;
}

/** A screen's pinned footer. */
export function ActionBar({
  direction = 'column',
  notice,
  children,
}: ActionBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const align = useLayout().isWide ? 'end' : 'fill';
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>
        {notice}
        {direction === 'row' ? <ButtonRow align={align}>{children}</ButtonRow> : children}
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, sizes, spacing }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  content: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
}));
