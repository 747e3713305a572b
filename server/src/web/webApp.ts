import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../core/errors';

// prettier-ignore
const APP_PATHS = [
  '/', '/welcome', '/explore', '/nearby', '/passport', '/settings', '/downloads', '/about', '/pro', '/challenges',
  '/city/:id', '/story/:id', '/medal/:id', '/duel/:code',
];

/** Expo puts a file's MD5 in its name. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.[^/\\]+$/;

/** Serves the web build beside the API. */
export async function webApp(app: FastifyInstance, { webDir }: { webDir: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    index: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      reply.headers({
        'cache-control': HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        'x-content-type-options': 'nosniff',
        'content-security-policy': "frame-ancestors 'none'",
        'referrer-policy': 'no-referrer',
      });
    },
  });

  for (const path of APP_PATHS) {
    app.get(path, { schema: { hide: true } }, (_request, reply) => {
      if (existsSync(join(webDir, 'index.html'))) return reply.sendFile('index.html');
      throw new Refusal('not_found', 'The API is running, but the web app has not been built.');
    });
  }
}
