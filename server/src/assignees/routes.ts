import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { listAssignees } from './listAssignees';

export const assigneeRoutes: Route[] = [
  defineRoute(endpoints.listAssignees, ({ dependencies, actor, params }) =>
    listAssignees(dependencies, actor, params.id),
  ),
];
