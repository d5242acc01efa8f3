import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { listFoundDates } from './listFoundDates';

export const dateRoutes: Route[] = [
  defineRoute(endpoints.listFoundDates, ({ dependencies, actor, params }) =>
    listFoundDates(dependencies, actor, params.id),
  ),
];
