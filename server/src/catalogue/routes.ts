import { INTERESTS, MAX_PAGE_SIZE, MAX_QUERY_LENGTH } from '@city-stories/contract';
import {
  cityDetail,
  cityList,
  id,
  language,
  nearbyReply,
  nearbyRequest,
  story,
} from '@city-stories/contract/schemas';
import { z } from 'zod';
import { answers, MAYBE_SIGNED_IN, type Api } from '../http/api';
import { sendJson, sendKept } from '../http/json';
import type { Services } from '../services';
import { bestMatch, onboardingChapters } from './firstStory';

const DEFAULT_PAGE_SIZE = 20;

const cityQuery = z.object({
  q: z.string().max(MAX_QUERY_LENGTH).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  offset: z.coerce.number().int().min(0).default(0),
});

const firstStoryQuery = z.object({
  interests: z
    .string()
    .default('')
    .transform((list) => list.toLowerCase().match(/[^,\s]+/g) ?? ([] as string[]))
    .pipe(z.array(z.enum(INTERESTS)))
    .describe(`Separated by commas: ${INTERESTS.join(', ')}.`),
  lang: language.optional(),
});

export function catalogueRoutes(api: Api, { catalogue, reading, callers, generation }: Services): void {
  const onRequest = callers.optional;
  const security = MAYBE_SIGNED_IN;

  api.get(
    '/cities',
    {
      onRequest,
      schema: {
        summary: 'List or search cities',
        security,
        querystring: cityQuery,
        response: answers(cityList),
      },
    },
    ({ query: { q, offset, limit } }, reply) =>
      q?.trim()
        ? sendJson(reply, reading.search(q, offset, limit))
        : sendKept(reply, reading.list(offset, limit)),
  );

  api.get(
    '/cities/:id',
    {
      onRequest,
      schema: {
        summary: 'Read a city with its chapters and landmarks',
        security,
        params: z.object({ id }),
        querystring: z.object({ lang: language.optional() }),
        response: answers(cityDetail),
      },
    },
    ({ caller, params, query: { lang } }, reply) => {
      const read = () => reading.city(caller, params.id, lang);
      const mayLackLanguage = lang && catalogue.find(params.id)?.city.source === 'ai';
      return sendKept(reply, mayLackLanguage ? generation.wantLanguage(params.id, lang).then(read) : read());
    },
  );

  api.get(
    '/stories/first',
    {
      onRequest,
      schema: {
        summary: "Choose a newcomer's first story",
        security,
        querystring: firstStoryQuery,
        response: answers(story),
      },
    },
    ({ caller, query }, reply) =>
      sendKept(
        reply,
        reading.story(caller, bestMatch(onboardingChapters(catalogue), query.interests), query.lang),
      ),
  );

  // This route reads no token and logs nothing, not even its errors.
  api.post(
    '/landmarks/nearby',
    {
      logLevel: 'silent',
      schema: {
        summary: 'List landmarks near a rounded point',
        body: nearbyRequest,
        response: answers(nearbyReply),
      },
    },
    ({ body }, reply) => sendJson(reply, reading.nearby(body, body.lang)),
  );
}
