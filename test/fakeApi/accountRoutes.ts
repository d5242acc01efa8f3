import { endpoints } from '@drawerful/contract';
import { listMembers, paginateItems } from './queries';
import { defineFakeRoute, FakeApiError } from './route';
import { insertSession } from './store';

export const accountRoutes = [
  defineFakeRoute(endpoints.getHealth, () => ({ status: 'ok' as const })),

  defineFakeRoute(endpoints.getBackupStatus, () => ({
    health: 'pending' as const,
    lastSuccessAt: null,
  })),

  defineFakeRoute(endpoints.logIn, ({ store, body }) => {
    const member = store.members.find(({ email }) => email === body.email);
    if (!member || member.password !== body.password) throw new FakeApiError('invalid_credentials');
    return { token: insertSession(store, member) };
  }),

  defineFakeRoute(endpoints.logOut, ({ store, token }) => {
    store.membersByToken.delete(token);
  }),

  defineFakeRoute(endpoints.getSession, ({ member }) => ({ member: member ?? null })),

  defineFakeRoute(endpoints.updateCurrentMember, ({ member, body }) => Object.assign(member, body)),

  defineFakeRoute(endpoints.listMembers, ({ store, query }) =>
    paginateItems(listMembers(store), query),
  ),
];
