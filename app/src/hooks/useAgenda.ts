import { MAX_LIST_LIMIT, type ListResponse } from '@drawerful/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import {
  buildAgenda,
  buildAgendaPage,
  getCursorInRange,
  type AgendaEntry,
  type AgendaPage,
  type AgendaRange,
} from '../components/comingUp/agenda';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useToday } from './useToday';

/** A cursor is undefined for the first page and null after the last. */
interface AgendaCursors {
  deadlineCursor?: string | null;
  itemCursor?: string | null;
}

const INITIAL_CURSORS: AgendaCursors = {};
const EMPTY_LIST: ListResponse<never> = { items: [], nextCursor: null };

/** Returns the visible documents' deadlines and the member's upcoming items within `range`. */
export function useAgenda(range: AgendaRange): UseInfiniteQueryResult<AgendaEntry[]> {
  const api = useApi();
  const today = useToday();

  async function fetchPage(
    { deadlineCursor, itemCursor }: AgendaCursors,
    signal: AbortSignal,
  ): Promise<AgendaPage & { nextCursors: AgendaCursors }> {
    const limit = MAX_LIST_LIMIT;
    const [deadlines, upcomingItems] = await Promise.all([
      deadlineCursor === null
        ? EMPTY_LIST
        : api.review.listDeadlines({ ...range, limit, cursor: deadlineCursor }, signal),
      itemCursor === null
        ? EMPTY_LIST
        : api.review.listReviewItems({ upcoming: 'true', limit, cursor: itemCursor }, signal),
    ]);
    const nextCursors = {
      deadlineCursor: deadlines.nextCursor,
      itemCursor: getCursorInRange(upcomingItems, range),
    };
    return { ...buildAgendaPage(deadlines, upcomingItems, today), nextCursors };
  }

  const query = useInfiniteQuery({
    queryKey: [...queryKeys.reviewLists, 'agenda', range, today],
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: INITIAL_CURSORS,
    getNextPageParam: ({ nextCursors }) =>
      nextCursors.deadlineCursor || nextCursors.itemCursor ? nextCursors : null,
    select: ({ pages }) => buildAgenda(pages, range),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
