import { endpoints } from '@drawerful/contract';
import { consumeAttempt, limitFailures } from '../accounts/rateLimits';
import { paginateArray } from '../http/pagination';
import { defineRoute, type Route } from '../http/route';
import { acceptInvite } from './acceptInvite';
import { createInvite } from './createInvite';
import { listPendingInvites } from './queries';
import { revokeInvite } from './revokeInvite';

export const inviteRoutes: Route[] = [
  defineRoute(endpoints.createInvite, async ({ dependencies, actor, body, request }) => {
    await consumeAttempt(dependencies.database, {
      kind: 'inviteMail',
      email: body.email,
      ipAddress: request.ip,
    });
    return createInvite(dependencies, actor, body);
  }),
  defineRoute(endpoints.listInvites, async ({ dependencies, actor, query }) =>
    paginateArray(await listPendingInvites(dependencies, actor), query),
  ),
  defineRoute(endpoints.revokeInvite, ({ dependencies, actor, params }) =>
    revokeInvite(dependencies, actor, params.id),
  ),
  defineRoute(endpoints.acceptInvite, ({ dependencies, session, body, request }) =>
    limitFailures(
      dependencies.database,
      { kind: 'inviteCode', email: session.member.email, ipAddress: request.ip },
      () => acceptInvite(dependencies, session.member, body.code),
    ),
  ),
];
