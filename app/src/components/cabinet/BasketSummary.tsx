import type { Cabinet } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { TABS } from '../../navigation/tabs';
import { formatNumber } from '../../utils/format';
import { AppText, Card, Icon, IconTile, SummaryCard, Touchable } from '../common';

/** The two basket counts: one card on a narrow screen, a card each on a wide one. */
export function BasketSummary({ cabinet }: { cabinet: Cabinet }): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const baskets = [
    {
      ...TABS.FilingBasket,
      value: cabinet.basketCount,
      tone: cabinet.basketCount > 0 ? 'primary' : 'neutral',
      onPress: () => navigation.navigate('Tabs', { screen: 'FilingBasket' }),
    },
    {
      ...TABS.ReviewBasket,
      value: cabinet.reviewCount,
      tone: cabinet.reviewCount > 0 ? 'warning' : 'neutral',
      onPress: () => navigation.navigate('Tabs', { screen: 'ReviewBasket' }),
    },
  ] as const;

  if (!isWide) return <SummaryCard items={baskets} />;
  return (
    <View style={styles.row}>
      {baskets.map(({ label, icon, value, tone, onPress }) => (
        <Card key={label} style={styles.card}>
          <Touchable onPress={onPress} style={styles.button}>
            <IconTile icon={icon} tone={tone} size={48} />
            <View style={styles.text}>
              <AppText variant="small" color="textSecondary">
                {label}
              </AppText>
              <AppText variant="headline" color={tone}>
                {formatNumber(value)}
              </AppText>
            </View>
            <Icon name="chevron-right" />
          </Touchable>
        </Card>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.ms },
  card: { flex: 1, padding: 0 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
  text: { flex: 1 },
}));
