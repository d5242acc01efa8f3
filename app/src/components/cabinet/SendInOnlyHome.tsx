import type { Cabinet } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/format';
import { ContainerCard, EmptyState } from '../common';

/** Replaces the counts and drawers for a member who can only send papers in. */
export function SendInOnlyHome({ cabinet }: { cabinet: Cabinet }): ReactElement {
  const { basketCount, reviewCount } = cabinet;
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.cards}>
        <ContainerCard
          icon="inbox"
          title="Filing Basket"
          subtitle={
            basketCount === 0
              ? 'Nothing waiting'
              : `${formatCount(basketCount, 'paper')} waiting to be filed`
          }
          onPress={() => navigation.navigate('Tabs', { screen: 'FilingBasket' })}
        />
        {reviewCount > 0 && (
          <ContainerCard
            icon="clipboard-check"
            tone="warning"
            title="Review Basket"
            subtitle={`${formatCount(reviewCount, 'paper')} to review`}
            onPress={() => navigation.navigate('Tabs', { screen: 'ReviewBasket' })}
          />
        )}
      </View>
      <EmptyState
        icon="line-scan"
        title="Tap Scan to send in a paper"
        hint="It waits in the Filing Basket, where you can see it until a colleague files it."
      />
    </>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  cards: { alignSelf: 'center', gap: spacing.ms, width: '100%', maxWidth: sizes.contentWidth },
}));
