import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../utils/format';
import { ContainerCard, EmptyState } from '../common';

/** Replaces the counts and drawers for a member who can only send papers in. */
export function SendInOnlyHome({ basketCount }: { basketCount: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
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
      <EmptyState
        icon="line-scan"
        title="Tap Scan to send in a paper"
        hint="It waits in the Filing Basket, where you can see it until a colleague files it."
      />
    </>
  );
}
