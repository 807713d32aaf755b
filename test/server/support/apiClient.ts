import { randomUUID } from 'node:crypto';

import { type PullResponse, pullResponseSchema } from '@/core/schemas/sync';

export const PASSWORD = 'correct horse battery';

export function createClient(url: string, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const response = await fetch(`${url}${path}`, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  async function pullChanges(cursor = 0) {
    return (await sendRequest('GET', `/sync?cursor=${cursor}`)).body;
  }

  async function pullAllPages(cursor = 0): Promise<PullResponse[]> {
    const page = pullResponseSchema.parse(await pullChanges(cursor));
    return page.hasMore ? [page, ...(await pullAllPages(page.cursor))] : [page];
  }

  return {
    sendRequest,
    pullChanges,
    pullAllPages,
    get: (path: string, headers?: Record<string, string>) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Record<string, string>) =>
      sendRequest('POST', path, body, headers),
    put: (path: string, body: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type Client = ReturnType<typeof createClient>;

/** Registers an account and returns a client that is signed in to it. */
export async function registerClient(url: string, email = `${randomUUID()}@example.test`) {
  const { body } = await createClient(url).post('/auth/register', { email, password: PASSWORD });
  return {
    ...createClient(url, body.token),
    email,
    token: body.token as string,
    userId: body.user.id as string,
  };
}

export type RegisteredClient = Awaited<ReturnType<typeof registerClient>>;
