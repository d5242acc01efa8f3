import type { IconName } from '../constants/icons';
import { useCabinet } from '../hooks/useCabinet';
import type { TabParamList } from './types';

export type TabName = keyof TabParamList;

/** Shared by the tab bar and the sidebar. */
export const TABS: Record<TabName, { label: string; icon: IconName }> = {
  Cabinet: { label: 'Cabinet', icon: 'file-cabinet' },
  FilingBasket: { label: 'Filing Basket', icon: 'inbox' },
  ReviewBasket: { label: 'Review Basket', icon: 'clipboard-check' },
  Account: { label: 'Account', icon: 'account' },
};

/** Returns the number of waiting items of each tab that has a count. */
export function useTabCounts(): Partial<Record<TabName, number>> {
  const { data: cabinet } = useCabinet();
  return { FilingBasket: cabinet?.basketCount, ReviewBasket: cabinet?.reviewCount };
}
