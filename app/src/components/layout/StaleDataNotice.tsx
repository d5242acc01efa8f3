import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../common';

interface StaleDataNoticeProps {
  query: { isRefetchError: boolean; refetch(): Promise<unknown> };
  style?: StyleProp<ViewStyle>;
}

/** Shown above cached data while the device is offline or after a failed refetch. */
export function StaleDataNotice({ query, style }: StaleDataNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (isOnline && !query.isRefetchError) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={`${isOnline ? "Couldn't refresh." : "You're offline."} This list may be out of date.`}
      action={isOnline ? { label: 'Retry', onPress: () => void query.refetch() } : undefined}
      style={style}
    />
  );
}
