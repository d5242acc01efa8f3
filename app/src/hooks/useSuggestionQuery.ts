import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useSuggestionsEnabled } from './useAiConsent';
import { useIsOnline } from './useIsOnline';

/** Runs `queryFn` at most once per `queryKey`, and only online and with the member's consent. */
export function useSuggestionQuery<Result>(
  queryKey: QueryKey,
  queryFn: () => Promise<Result>,
  isNeeded: boolean,
): UseQueryResult<Result> {
  const isEnabled = useSuggestionsEnabled();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey,
    queryFn,
    enabled: isNeeded && isEnabled && isOnline,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
