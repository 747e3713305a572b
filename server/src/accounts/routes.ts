import { account, id, preferences, session, sessionRequest } from '@city-stories/contract/schemas';
import { z } from 'zod';
import { LIMITS } from '../core/rateLimits';
import { answers, NO_CONTENT, SIGNED_IN, type Api } from '../http/api';
import type { Services } from '../services';

export function accountRoutes(api: Api, { accounts, callers, limits }: Services): void {
  const onRequest = [callers.required, limits.hook(LIMITS.write)];
  const security = SIGNED_IN;
  const favourite = { security, params: z.object({ cityId: id }), response: NO_CONTENT };

  api.post(
    '/auth/anonymous',
    {
      onRequest: limits.hook(LIMITS.signIn),
      schema: {
        summary: 'Make an account, or renew its token',
        body: sessionRequest,
        response: answers(session),
      },
    },
    ({ body }) => accounts.signIn(body),
  );

  api.get(
    '/me',
    { onRequest, schema: { summary: 'Read the account', security, response: answers(account) } },
    ({ caller }) => accounts.read(caller),
  );

  api.patch(
    '/me',
    {
      onRequest,
      schema: {
        summary: 'Change preferences',
        security,
        body: preferences.partial(),
        response: answers(account),
      },
    },
    ({ caller, body }) => accounts.setPreferences(caller, body),
  );

  api.delete(
    '/me',
    {
      onRequest: callers.required,
      schema: { summary: 'Delete the account and its data', security, response: NO_CONTENT },
    },
    async ({ caller }, reply) => {
      await accounts.delete(caller);
      return reply.code(204).send();
    },
  );

  api.put(
    '/me/favourites/:cityId',
    { onRequest, schema: { summary: 'Add a favourite city', ...favourite } },
    async ({ caller, params }, reply) => {
      await accounts.addFavourite(caller, params.cityId);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/me/favourites/:cityId',
    { onRequest, schema: { summary: 'Remove a favourite city', ...favourite } },
    async ({ caller, params }, reply) => {
      await accounts.removeFavourite(caller, params.cityId);
      return reply.code(204).send();
    },
  );
}
