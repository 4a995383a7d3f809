import type { SignedIn } from '@mendalong/shared/contracts/auth';
import type { Terms } from '@mendalong/shared/contracts/consent';
import type { DeletionReceipt } from '@mendalong/shared/contracts/deletion';
import type { Profile, User } from '@mendalong/shared/contracts/profile';
import { SERVER_TIME_HEADER } from '@mendalong/shared/rules/clockSkew';
import axios from 'axios';

export interface Reply<Body = unknown> {
  status: number;
  body: Body;
  headers: Record<string, unknown>;
}

/** Calls the API as one person. A refusal is a reply like any other, not an exception. */
export class Client {
  constructor(
    readonly apiUrl: string,
    readonly headers: Record<string, string> = {}
  ) {}

  get<Body>(path: string, query?: object): Promise<Reply<Body>> {
    return this.request('GET', path, { params: query });
  }

  post<Body>(path: string, body: unknown = {}): Promise<Reply<Body>> {
    return this.request('POST', path, { data: body });
  }

  put<Body>(path: string, body: unknown): Promise<Reply<Body>> {
    return this.request('PUT', path, { data: body });
  }

  delete<Body>(path: string): Promise<Reply<Body>> {
    return this.request('DELETE', path, {});
  }

  withHeaders(headers: Record<string, string>): Client {
    return new Client(this.apiUrl, { ...this.headers, ...headers });
  }

  async serverTime(): Promise<string> {
    const { headers } = await this.request('HEAD', '/reachable', {});
    return String(headers[SERVER_TIME_HEADER]);
  }

  async request<Body>(
    method: string,
    url: string,
    content: { params?: object; data?: unknown; responseType?: 'arraybuffer' }
  ): Promise<Reply<Body>> {
    const { status, data, headers } = await axios.request<Body>({
      baseURL: this.apiUrl,
      method,
      url,
      headers: this.headers,
      validateStatus: null,
      proxy: false,
      ...content,
    });
    return { status, body: data, headers };
  }
}

export class Person extends Client {
  readonly id: string;
  readonly name: string;
  readonly email: string | null;
  readonly phone: string | null;

  constructor(
    apiUrl: string,
    readonly signedIn: SignedIn
  ) {
    super(apiUrl, { authorization: `Bearer ${signedIn.token}` });
    const { user } = signedIn.profile;
    this.id = user.id;
    this.name = user.name;
    this.email = user.email;
    this.phone = user.phone;
  }

  async consent(): Promise<this> {
    const { version } = await bodyOf(this.get<Terms>('/terms'));
    await bodyOf(this.post('/consent', { version }));
    return this;
  }

  /** Fetches the account as it is now, not as it was at sign-in. */
  async account(): Promise<User> {
    const { user } = await bodyOf(this.get<Profile>('/profile'));
    return user;
  }

  requestDeletion(): Promise<Reply<DeletionReceipt>> {
    return this.post('/account/deletion');
  }
}

/** For a step that has to succeed. */
export async function bodyOf<Body>(request: Promise<Reply<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status >= 400) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function signIn(apiUrl: string, identifier: string, password: string): Promise<SignedIn> {
  return bodyOf(new Client(apiUrl).post<SignedIn>('/auth/login', { identifier, password }));
}
