import type { FastifyRequest } from 'fastify';
import { Refusal } from '../core/errors';
import { LIMITS } from '../core/rateLimits';
import { digest } from '../core/secrets';
import type { Services } from '../services';

export const OPERATOR = [{ operator: [] }];

/** `onRequest` hooks that admit only the holder of EDITOR_SECRET. */
export function operatorOnly({ settings: { EDITOR_SECRET }, limits }: Services) {
  const checkSecret = async ({ headers }: FastifyRequest) => {
    if (!EDITOR_SECRET) throw new Refusal('forbidden', 'The server was started without EDITOR_SECRET.');
    // Comparing digests gives away nothing of the secret through timing.
    if (digest(headers.authorization ?? '') !== digest(`Bearer ${EDITOR_SECRET}`)) {
      throw new Refusal('forbidden', "That is not the server's EDITOR_SECRET.");
    }
  };
  return [limits.hook(LIMITS.editor), checkSecret];
}
