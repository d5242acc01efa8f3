import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { listActivity } from './activity';
import { listDocumentHistory } from './history';

export const auditRoutes: Route[] = [
  defineRoute(endpoints.listDocumentHistory, ({ dependencies, actor, params, query }) =>
    listDocumentHistory(dependencies, actor, params.id, query),
  ),
  defineRoute(endpoints.listActivity, ({ dependencies, actor, query }) =>
    listActivity(dependencies, actor, query),
  ),
];
