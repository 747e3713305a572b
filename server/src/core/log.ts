import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import pino from 'pino';

export type Log = FastifyBaseLogger;

/** A failed query's wrapper quotes its parameters, which may be a user's data. */
export const withoutQuery = (error: unknown) => (error instanceof DrizzleQueryError ? error.cause : error);

function describeError(thrown: unknown) {
  const error = withoutQuery(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  return { message: error.message, code: (error as NodeJS.ErrnoException).code, stack: error.stack };
}

/** Logs go to stderr, and name a request by its route alone: no URL, address, header or body. */
export function createLog(level: string, destination: pino.DestinationStream = process.stderr): Log {
  const serializers = {
    err: describeError,
    req: (request: { method?: string; routeOptions?: { url?: string } }) => ({
      method: request.method,
      route: request.routeOptions?.url,
    }),
    res: (reply: { statusCode?: number }) => ({ status: reply.statusCode }),
  };
  return pino({ level, base: null, serializers, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
