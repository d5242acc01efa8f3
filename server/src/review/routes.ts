import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { createReviewItem } from './createItem';
import { listDeadlines } from './listDeadlines';
import { listDocumentReviewItems, listReviewItems, listTeamReviewItems } from './listItems';
import { getReviewForecast } from './queries';
import { updateReviewItem } from './updateItem';

export const reviewRoutes: Route[] = [
  defineRoute(endpoints.listReviewItems, ({ dependencies, actor, query }) =>
    listReviewItems(dependencies, actor, query),
  ),
  defineRoute(endpoints.listTeamReviewItems, ({ dependencies, actor, query }) =>
    listTeamReviewItems(dependencies, actor, query),
  ),
  defineRoute(endpoints.getReviewForecast, ({ dependencies, actor }) =>
    getReviewForecast(dependencies.database, actor, dependencies.clock.now()),
  ),
  defineRoute(endpoints.listDocumentReviewItems, ({ dependencies, actor, params, query }) =>
    listDocumentReviewItems(dependencies, actor, params.id, query),
  ),
  defineRoute(endpoints.createReviewItem, ({ dependencies, actor, params, body }) =>
    createReviewItem(dependencies, actor, params.id, body),
  ),
  defineRoute(endpoints.updateReviewItem, ({ dependencies, actor, params, body }) =>
    updateReviewItem(dependencies, actor, params.id, body),
  ),
  defineRoute(endpoints.listDeadlines, ({ dependencies, actor, query }) =>
    listDeadlines(dependencies, actor, query),
  ),
];
