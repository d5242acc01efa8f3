import type { CurrentMember } from '@drawerful/contract';
import type { ApiClient, RequestBody } from '../client';

export type SignUpBody = RequestBody<'signUp'>;
export type LogInBody = RequestBody<'logIn'>;
export type EmailCodeBody = RequestBody<'submitEmailLink'> & { code: string };

export interface AuthApi {
  signUp(body: SignUpBody): Promise<{ token: string }>;
  logIn(body: LogInBody): Promise<{ token: string }>;
  requestEmailLink(email: string): Promise<void>;
  logInWithCode(body: EmailCodeBody): Promise<{ token: string }>;
  logOut(): Promise<void>;
  /** Resolves with null when there is no valid session. */
  getSessionMember(): Promise<CurrentMember | null>;
}

export function createAuthApi(client: ApiClient): AuthApi {
  return {
    signUp: (body) => client.request('signUp', { body }),
    logIn: (body) => client.request('logIn', { body }),
    async requestEmailLink(email) {
      await client.request('submitEmailLink', { body: { email } });
    },
    async logInWithCode(body) {
      const response = await client.request('submitEmailLink', { body });
      if (!response) throw new Error('submitEmailLink returned no token for a request with a code');
      return response;
    },
    logOut: () => client.request('logOut'),
    getSessionMember: async () => (await client.request('getSession')).member,
  };
}
