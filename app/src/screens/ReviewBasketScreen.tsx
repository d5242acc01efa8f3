import type { ReactElement } from 'react';
import { LazyComingUp, LazyTeamItems } from '../components/comingUp/lazyViews';
import { Header, Screen } from '../components/common';
import { ListDetailLayout } from '../components/layout/ListDetailLayout';
import { ReviewItemList } from '../components/review/ReviewItemList';
import { ReviewViewTabs } from '../components/review/ReviewViewTabs';
import { useMember } from '../context/AuthContext';
import { useCabinet } from '../hooks/useCabinet';
import { useDocumentSelection } from '../hooks/useDocumentSelection';
import { usePreload } from '../hooks/usePreload';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import type { ReviewView, TabScreenProps } from '../navigation/types';
import { formatCount } from '../utils/format';

const MEMBER_VIEWS: ReviewView[] = ['mine', 'comingUp'];
const OWNER_VIEWS: ReviewView[] = [...MEMBER_VIEWS, 'team'];
const PRELOADED_COMPONENTS = [LazyComingUp, LazyTeamItems];
const VIEW_COMPONENTS = { mine: ReviewItemList, comingUp: LazyComingUp, team: LazyTeamItems };

export function ReviewBasketScreen({
  navigation,
  route,
}: TabScreenProps<'ReviewBasket'>): ReactElement {
  const { selectedDocumentId, openDocument, closeDocument } = useDocumentSelection();
  const views = useMember().role === 'owner' ? OWNER_VIEWS : MEMBER_VIEWS;
  const cabinetQuery = useCabinet();
  useRefetchOnFocus(cabinetQuery.refetch);
  usePreload(PRELOADED_COMPONENTS);

  const currentView = views.find((view) => view === route.params?.view) ?? 'mine';
  const ViewComponent = VIEW_COMPONENTS[currentView];
  const reviewCount = cabinetQuery.data?.reviewCount;
  const subtitle = reviewCount ? `${formatCount(reviewCount, 'paper')} to review` : undefined;

  return (
    <ListDetailLayout documentId={selectedDocumentId} expandsList onClose={closeDocument}>
      <Screen header={<Header title="Review Basket" subtitle={subtitle} />}>
        <ReviewViewTabs
          views={views}
          value={currentView}
          onChange={(view) => navigation.setParams({ view: view === 'mine' ? undefined : view })}
        />
        <ViewComponent selectedDocumentId={selectedDocumentId} onOpenDocument={openDocument} />
      </Screen>
    </ListDetailLayout>
  );
}
