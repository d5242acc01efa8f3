import { randomUUID } from 'node:crypto';

type RequestHeaders = Record<string, string>;

export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, a Buffer for any other media type, or undefined if empty. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- Each test asserts the shape.
  body: any;
}

async function readResponseBody(response: Response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  if (bytes.length === 0) {
    return undefined;
  }
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return isJson ? JSON.parse(bytes.toString()) : bytes;
}

/** An HTTP client that resolves for every status. A `Uint8Array` body is sent as is. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  async sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: RequestHeaders = {},
  ): Promise<ApiResponse> {
    const requestHeaders = new Headers(headers);
    const isBinary = body instanceof Uint8Array;
    if (body !== undefined && !requestHeaders.has('content-type')) {
      requestHeaders.set(
        'content-type',
        isBinary ? 'application/octet-stream' : 'application/json',
      );
    }
    if (this.token) {
      requestHeaders.set('authorization', `Bearer ${this.token}`);
    }
    const response = await fetch(this.baseUrl + path, {
      method: method.toUpperCase(),
      headers: requestHeaders,
      body: isBinary ? new Uint8Array(body) : JSON.stringify(body),
      redirect: 'manual',
    });
    const { status } = response;
    return { status, headers: response.headers, body: await readResponseBody(response) };
  }

  get(path: string, headers?: RequestHeaders) {
    return this.sendRequest('GET', path, undefined, headers);
  }

  post(path: string, body?: unknown, headers?: RequestHeaders) {
    return this.sendRequest('POST', path, body, headers);
  }

  put(path: string, body?: unknown, headers?: RequestHeaders) {
    return this.sendRequest('PUT', path, body, headers);
  }

  patch(path: string, body?: unknown, headers?: RequestHeaders) {
    return this.sendRequest('PATCH', path, body, headers);
  }

  delete(path: string, body?: unknown, headers?: RequestHeaders) {
    return this.sendRequest('DELETE', path, body, headers);
  }
}

export interface AccountClient extends ApiClient {
  token: string;
  memberId: string;
  email: string;
  password: string;
}

export interface SignUpOptions {
  email?: string;
  password?: string;
  displayName?: string;
  timeZone?: string;
}

export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an account without a business and returns its client. */
export async function signUp(
  server: { url: string },
  options: SignUpOptions = {},
): Promise<AccountClient> {
  const { email = createEmailAddress(), password = randomUUID() } = options;
  const { status, body } = await new ApiClient(server.url).post('/auth/signup', {
    email,
    password,
    displayName: options.displayName ?? 'Test User',
    timeZone: options.timeZone,
  });
  if (status !== 200) {
    throw new Error(`POST /auth/signup failed with status=${status} code=${body.code}`);
  }
  const client = new ApiClient(server.url, body.token);
  const { body: member } = await client.get('/me');
  return Object.assign(client, { token: body.token, memberId: member.id, email, password });
}

/** Logs in with the account's password and returns a client for the new session. */
export async function createSecondSession(account: AccountClient): Promise<AccountClient> {
  const { baseUrl, memberId, email, password } = account;
  const { status, body } = await new ApiClient(baseUrl).post('/auth/login', { email, password });
  if (status !== 200) {
    throw new Error(`POST /auth/login failed with status=${status} code=${body.code}`);
  }
  const { token } = body;
  return Object.assign(new ApiClient(baseUrl, token), { token, memberId, email, password });
}
