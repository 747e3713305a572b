import { randomUUID } from 'node:crypto';

export const dateIn = (days = 0) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

export const eventOf = (chapterId: string, more: object = {}) => ({
  eventId: randomUUID(),
  chapterId,
  type: 'finished',
  localDate: dateIn(),
  ...more,
});

/** Each call resolves to the reply's fields, with its `status` and `headers` beside them. */
export function clientOf(url: string, token?: string, headers: Record<string, string> = {}) {
  const call = (method: string) => async (path: string, body?: unknown) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    return {
      ...JSON.parse((await response.text()) || '{}'),
      status: response.status,
      headers: response.headers,
    };
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** A client with a new account. */
export async function signUp(url: string, preferences: object = {}) {
  const { token, deviceSecret, user } = await clientOf(url).post('/auth/anonymous', preferences);
  return { ...clientOf(url, token), token, deviceSecret, id: user.id };
}
