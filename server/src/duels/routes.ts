import { duelHistory, duelReply, duelRequest, entryRequest } from '@city-stories/contract/schemas';
import { z } from 'zod';
import { LIMITS } from '../core/rateLimits';
import { answers, SIGNED_IN, type Api } from '../http/api';
import type { Services } from '../services';

export function duelRoutes(api: Api, { duels, callers, limits }: Services): void {
  const onRequest = [callers.required, limits.hook(LIMITS.duel)];
  const one = { security: SIGNED_IN, response: answers(duelReply) };
  const params = z.object({ code: z.string() });

  api.get(
    '/duels',
    {
      onRequest,
      schema: { summary: 'List your duels', security: SIGNED_IN, response: answers(duelHistory) },
    },
    ({ caller }) => duels.history(caller),
  );

  api.post(
    '/duels',
    { onRequest, schema: { summary: 'Start a duel', body: duelRequest, ...one } },
    ({ caller, body }) => duels.create(caller, body.cityId),
  );

  api.get(
    '/duels/:code',
    { onRequest, schema: { summary: 'Read a duel', params, ...one } },
    ({ caller, params }) => duels.read(caller, params.code),
  );

  api.post(
    '/duels/:code/entries',
    { onRequest, schema: { summary: 'Answer a duel', params, body: entryRequest, ...one } },
    ({ caller, params, body }) => duels.enter(caller, params.code, body),
  );
}
