import { endpoints } from '@drawerful/contract';
import { authenticateRequest } from '../http/authorization';
import { paginateArray } from '../http/pagination';
import { defineRoute, type Route } from '../http/route';
import { clearSessionCookie, setSessionCookie } from '../http/sessionCookie';
import { deletePushTokens } from '../reminders/pushTokens';
import { signInWithCode } from './codeSignIn';
import { serializeCurrentMember, updateProfile } from './currentMember';
import { assertCurrentPassword } from './currentPassword';
import { deleteAccount } from './deleteAccount';
import { listDevices, signOutDevice } from './devices';
import { createAccount, signInWithPassword } from './passwordSignIn';
import { consumeAttempt, limitFailures } from './rateLimits';
import { deleteSession } from './sessions';
import { setPassword } from './setPassword';
import { sendSignInCode } from './signInCodes';

export const accountRoutes: Route[] = [
  defineRoute(endpoints.signUp, async ({ dependencies, body, request, response }) => {
    const token = await limitFailures(
      dependencies.database,
      { kind: 'signUp', email: body.email, ipAddress: request.ip },
      () => createAccount(dependencies, body, request.get('user-agent')),
    );
    setSessionCookie(response, dependencies.settings, token);
    return { token };
  }),

  defineRoute(endpoints.logIn, async ({ dependencies, body, request, response }) => {
    const token = await limitFailures(
      dependencies.database,
      { kind: 'password', email: body.email, ipAddress: request.ip },
      () => signInWithPassword(dependencies, body, request.get('user-agent')),
    );
    setSessionCookie(response, dependencies.settings, token);
    return { token };
  }),

  defineRoute(endpoints.submitEmailLink, async ({ dependencies, body, request, response }) => {
    const { email, code, timeZone } = body;
    if (code === undefined) {
      await consumeAttempt(dependencies.database, { kind: 'mail', email, ipAddress: request.ip });
      await sendSignInCode(dependencies, email);
      response.status(202);
      return undefined;
    }
    const token = await limitFailures(
      dependencies.database,
      { kind: 'code', email, ipAddress: request.ip },
      () => signInWithCode(dependencies, { email, code, timeZone }, request.get('user-agent')),
    );
    setSessionCookie(response, dependencies.settings, token);
    return { token };
  }),

  defineRoute(endpoints.logOut, async ({ dependencies, session, response }) => {
    await deletePushTokens(dependencies.database, session.accountId);
    await deleteSession(dependencies, session.id);
    clearSessionCookie(response, dependencies.settings);
  }),

  defineRoute(endpoints.getSession, async ({ dependencies, request, response }) => {
    const session = await authenticateRequest(dependencies, request, response);
    return { member: session ? await serializeCurrentMember(dependencies, session.member) : null };
  }),

  defineRoute(endpoints.getCurrentMember, ({ dependencies, session }) =>
    serializeCurrentMember(dependencies, session.member),
  ),

  defineRoute(endpoints.updateCurrentMember, async ({ dependencies, session, body }) =>
    serializeCurrentMember(dependencies, await updateProfile(dependencies, session.member, body)),
  ),

  defineRoute(endpoints.setPassword, ({ dependencies, session, body, request }) =>
    limitFailures(
      dependencies.database,
      { kind: 'currentPassword', email: session.member.email, ipAddress: request.ip },
      () => setPassword(dependencies, session, body),
    ),
  ),

  defineRoute(endpoints.listDevices, async ({ dependencies, session, query }) =>
    paginateArray(await listDevices(dependencies, session), query),
  ),

  defineRoute(endpoints.signOutDevice, ({ dependencies, session, params }) =>
    signOutDevice(dependencies, session.accountId, params.id),
  ),

  defineRoute(
    endpoints.deleteAccount,
    async ({ dependencies, session, body, request, response }) => {
      await limitFailures(
        dependencies.database,
        { kind: 'currentPassword', email: session.member.email, ipAddress: request.ip },
        () => assertCurrentPassword(dependencies, session, body.currentPassword),
      );
      await deleteAccount(dependencies, session.member);
      clearSessionCookie(response, dependencies.settings);
    },
  ),
];
