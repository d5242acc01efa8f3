import { endpoints } from '@drawerful/contract';
import { paginateArray } from '../http/pagination';
import { defineRoute, type Route } from '../http/route';
import { listMembers, updateMember } from './members';
import { leaveBusiness, removeMember } from './membership';

export const teamRoutes: Route[] = [
  defineRoute(endpoints.listMembers, async ({ dependencies, actor, query }) =>
    paginateArray(await listMembers(dependencies, actor), query),
  ),
  defineRoute(endpoints.updateMember, ({ dependencies, actor, params, body }) =>
    updateMember(dependencies, actor, params.id, body),
  ),
  defineRoute(endpoints.removeMember, ({ dependencies, actor, params, query }) =>
    removeMember(dependencies, actor, params.id, query.reassignTo),
  ),
  defineRoute(endpoints.leaveBusiness, ({ dependencies, actor }) =>
    leaveBusiness(dependencies, actor),
  ),
];
