import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../utils/format';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface SummaryItem {
  label: string;
  value: number | string;
  tone?: Tone;
  onPress?(): void;
}

export function SummaryCard({ items }: { items: readonly SummaryItem[] }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      {items.map((item, index) => (
        <Fragment key={item.label}>
          {index > 0 && <View style={styles.divider} />}
          <SummaryCell {...item} />
        </Fragment>
      ))}
    </Card>
  );
}

function SummaryCell({ label, value, tone = 'primary', onPress }: SummaryItem): ReactElement {
  const styles = useStyles(createStyles);
  const content = (
    <>
      <View style={styles.labelRow}>
        <AppText variant="small" color="textSecondary" align="center" style={styles.label}>
          {label}
        </AppText>
        {onPress && <Icon name="chevron-right" size={18} />}
      </View>
      <AppText variant="title" color={tone} align="center">
        {typeof value === 'number' ? formatNumber(value) : value}
      </AppText>
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.cell}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} style={styles.cell}>
      {content}
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm, boxShadow: shadows.medium },
  divider: { width: 1, marginVertical: spacing.md, backgroundColor: colors.border },
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  label: { flexShrink: 1 },
}));
