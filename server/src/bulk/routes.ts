import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { applyBulkAction } from './applyBulkAction';

export const bulkRoutes: Route[] = [
  defineRoute(endpoints.applyBulkAction, ({ dependencies, actor, body }) =>
    applyBulkAction(dependencies, actor, body),
  ),
];
