import { useEffect, useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../common';

const SLOW_REFETCH_THRESHOLD_MS = 4_000;

interface StaleDataNoticeProps {
  query: { isRefetching: boolean; isRefetchError: boolean; refetch(): Promise<unknown> };
  style?: StyleProp<ViewStyle>;
}

function useIsRefetchSlow(isRefetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isRefetching) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_REFETCH_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isRefetching]);
  return isSlow;
}

/** Shown above cached data while the device is offline, or when a refetch is slow or has failed. */
export function StaleDataNotice({ query, style }: StaleDataNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  const isSlow = useIsRefetchSlow(query.isRefetching);
  if (isOnline && !isSlow && !query.isRefetchError) return null;

  const onlineReason = isSlow ? 'The connection is slow.' : "Couldn't refresh.";
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={`${isOnline ? onlineReason : "You're offline."} This list may be out of date.`}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
      style={style}
    />
  );
}
