import { MAX_QUERY_LENGTH } from '@city-stories/contract';
import { generateReply, generateRequest, language, placeList } from '@city-stories/contract/schemas';
import { z } from 'zod';
import { isPro } from '../accounts/callers';
import { LIMITS } from '../core/rateLimits';
import { answers, SIGNED_IN, type Api } from '../http/api';
import type { Services } from '../services';

const placeQuery = z.object({ q: z.string().max(MAX_QUERY_LENGTH), lang: language.default('en') });

export function generationRoutes(api: Api, { generation, callers, limits }: Services): void {
  api.get(
    '/places',
    {
      onRequest: limits.hook(LIMITS.placeSearch),
      schema: {
        summary: 'Suggest places that can be generated',
        querystring: placeQuery,
        response: answers(placeList),
      },
    },
    async ({ query }) => ({ places: await generation.places.suggest(query.q, query.lang) }),
  );

  api.post(
    '/cities/generate',
    {
      onRequest: [callers.required, limits.hook(LIMITS.generate)],
      schema: {
        summary: 'Open a city, or have it written',
        security: SIGNED_IN,
        body: generateRequest,
        response: { ...answers(generateReply), 202: generateReply },
      },
    },
    async ({ caller, body }, reply) => {
      const city = await generation.request({ id: caller.userId, isPro: isPro(caller) }, body);
      return reply.code(city.status === 'generating' ? 202 : 200).send({ city });
    },
  );
}
