import { mkdtempSync, rmSync } from 'node:fs';
import { homedir, tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { ERROR_STATUS, type Language } from '@city-stories/contract';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { Refusal } from '../../src/core/errors';
import { createNarration, type NarrationOptions, type SpokenText } from '../../src/narration';

export const MODEL_DIR = process.env.MODEL_DIR ?? join(homedir(), '.cache/city-stories/models');

export const newFolder = () => mkdtempSync(join(tmpdir(), 'city-stories-narration-'));

/** Narration alone on a loopback port, with chapters that the caller makes up. */
export async function startNarration(options: Partial<NarrationOptions> = {}) {
  const texts = new Map<string, SpokenText>();
  const logged: string[] = [];
  const app = Fastify({
    logger: { stream: { write: (line: string) => void logged.push(line) } },
    forceCloseConnections: true,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error, _request, reply) =>
    error instanceof Refusal
      ? reply.code(ERROR_STATUS[error.code]).send({ error: error.code, message: error.message })
      : reply.send(error),
  );
  const audioDir = options.audioDir ?? newFolder();
  const narration = await createNarration({
    audioDir,
    modelDir: MODEL_DIR,
    secret: Buffer.from('a secret for tests'),
    maxAudioBytes: 1e9,
    threads: 2,
    findText: (chapterId) => texts.get(chapterId),
    log: app.log,
    ...options,
  });
  await app.register(narration.routes);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    narration,
    origin,
    audioDir,
    texts,
    logged,
    /** Adds a chapter and gives its audio URL. */
    publish(chapterId: string, text: SpokenText, lang: Language = 'en', voice = 'standard') {
      texts.set(chapterId, text);
      return origin + narration.audioUrls(chapterId, lang, text, true)[voice];
    },
    async warm() {
      while (!logged.some((line) => line.includes('engine is warm'))) await setTimeout(50);
    },
    async close() {
      await narration.close();
      await app.close();
      rmSync(audioDir, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
