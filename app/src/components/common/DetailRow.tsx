import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DetailRowProps {
  label: string;
  /** Omit it for a row that is only an action. */
  value?: string;
  onPress?(): void;
}

export function DetailRow({ label, value, onPress }: DetailRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const hasValue = value !== undefined;
  const content = (
    <>
      <AppText
        variant={hasValue ? 'body' : 'bodyStrong'}
        color={hasValue ? 'textSecondary' : 'primary'}
        style={hasValue && styles.label}
      >
        {label}
      </AppText>
      <AppText variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </AppText>
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const createStyles = defineStyles(({ radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  label: { maxWidth: '50%', marginRight: spacing.ms },
  value: { flex: 1, minWidth: 0 },
}));
