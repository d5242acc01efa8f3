import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { listDocumentHistory } from './history';

export const auditRoutes: Route[] = [
  defineRoute(endpoints.listDocumentHistory, ({ dependencies, actor, params, query }) =>
    listDocumentHistory(dependencies, actor, params.id, query),
  ),
];
