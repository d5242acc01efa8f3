import { endpoints } from '@drawerful/contract';
import { authenticateRequest } from '../http/authorization';
import { defineRoute, type Route } from '../http/route';
import { clearSessionCookie, setSessionCookie } from '../http/sessionCookie';
import { signInWithCode } from './codeSignIn';
import { updateProfile } from './currentMember';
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
      () => createAccount(dependencies, body),
    );
    setSessionCookie(response, dependencies.settings, token);
    return { token };
  }),

  defineRoute(endpoints.logIn, async ({ dependencies, body, request, response }) => {
    const token = await limitFailures(
      dependencies.database,
      { kind: 'password', email: body.email, ipAddress: request.ip },
      () => signInWithPassword(dependencies, body),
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
      () => signInWithCode(dependencies, { email, code, timeZone }),
    );
    setSessionCookie(response, dependencies.settings, token);
    return { token };
  }),

  defineRoute(endpoints.logOut, async ({ dependencies, session, response }) => {
    await deleteSession(dependencies, session.id);
    clearSessionCookie(response, dependencies.settings);
  }),

  defineRoute(endpoints.getSession, async ({ dependencies, request, response }) => {
    const session = await authenticateRequest(dependencies, request, response);
    return { member: session?.member ?? null };
  }),

  defineRoute(endpoints.getCurrentMember, async ({ session }) => session.member),

  defineRoute(endpoints.updateCurrentMember, ({ dependencies, session, body }) =>
    updateProfile(dependencies, session.member, body),
  ),

  defineRoute(endpoints.setPassword, ({ dependencies, session, body, request }) =>
    limitFailures(
      dependencies.database,
      { kind: 'currentPassword', email: session.member.email, ipAddress: request.ip },
      () => setPassword(dependencies, session, body),
    ),
  ),
];
