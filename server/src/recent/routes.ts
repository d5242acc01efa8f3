import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { listRecentDocuments } from './listRecentDocuments';

export const recentRoutes: Route[] = [
  defineRoute(endpoints.listRecentDocuments, ({ dependencies, actor }) =>
    listRecentDocuments(dependencies, actor),
  ),
];
