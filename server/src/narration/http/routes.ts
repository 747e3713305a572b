import { STANDARD_VOICE } from '@city-stories/contract';
import { language, track, voiceList } from '@city-stories/contract/schemas';
import type { FastifyPluginAsync } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Narrator } from '../narrator';
import { Render } from '../render/render';
import { PORTRAITS } from '../voices/voices';
import { sendGrowing, sendWhole } from './sendAudio';

const YEAR_SEC = 365 * 24 * 3600;

// Any value is let through to the signature check, so that every altered URL gets the same answer.
const signed = z.string().optional();
const signedUrl = {
  tags: ['narration'],
  params: z.object({ key: z.string() }),
  querystring: z.object({ chapter: signed, lang: signed, voice: signed, expires: signed, sig: signed }),
};

export const narrationRoutes =
  (narrator: Narrator): FastifyPluginAsync =>
  async (instance) => {
    const app = instance.withTypeProvider<ZodTypeProvider>();

    app.get(
      '/voices',
      {
        schema: {
          tags: ['narration'],
          summary: 'The voices that can speak a language; none when no model is installed',
          querystring: z.object({ lang: language.default('en') }),
          response: { 200: voiceList },
        },
      },
      async ({ query: { lang } }) => ({
        voices: narrator.voicesOf(lang).map((id) => {
          const [name, character] = PORTRAITS[lang][id];
          return {
            id,
            name,
            character,
            premium: id !== STANDARD_VOICE,
            previewUrl: narrator.previewUrl(lang, id),
          };
        }),
      }),
    );

    app.get(
      '/audio/:key.json',
      {
        schema: {
          ...signedUrl,
          summary: 'The timings of an audio URL; queues its render',
          response: { 200: track },
        },
      },
      async ({ params, query }, reply) => {
        const audio = await narrator.open(narrator.signer.verify(params.key, query), 'reader');
        reply.header('cache-control', 'no-store');
        return audio.track;
      },
    );

    app.get(
      '/audio/:key.mp3',
      { schema: { ...signedUrl, summary: 'Narration as MP3, with Range, also while it is being rendered' } },
      async (request, reply) => {
        const grant = narrator.signer.verify(request.params.key, request.query);
        const audio = await narrator.open(grant, 'listener');
        if (audio instanceof Render) return sendGrowing(request, reply, audio);
        const lifetime = grant.expires ? Math.floor(grant.expires - Date.now() / 1000) : YEAR_SEC;
        return sendWhole(
          request,
          reply,
          audio,
          `${grant.expires ? 'private' : 'public'}, max-age=${lifetime}, immutable`,
        );
      },
    );
  };
