import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';

export function FilterBar({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles(createStyles).bar}>{children}</View>;
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingTop: spacing.ms,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
  },
}));
