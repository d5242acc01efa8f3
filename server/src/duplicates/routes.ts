import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { getDuplicate, lookUpHashes } from './queries';

export const duplicateRoutes: Route[] = [
  defineRoute(endpoints.getDuplicate, ({ dependencies, actor, params }) =>
    getDuplicate(dependencies, actor, params.id),
  ),
  defineRoute(endpoints.lookUpHashes, ({ dependencies, actor, body }) =>
    lookUpHashes(dependencies, actor, body),
  ),
];
