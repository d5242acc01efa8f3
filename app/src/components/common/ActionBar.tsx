import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { ButtonRow } from './ButtonRow';

interface ActionBarProps extends PropsWithChildren {
  direction?: 'row' | 'column';
}

/** A screen's pinned footer of full-width buttons. */
export function ActionBar({ direction = 'column', children }: ActionBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>
        {direction === 'row' ? <ButtonRow>{children}</ButtonRow> : children}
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
