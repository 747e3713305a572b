import { errorReply } from '@city-stories/contract/schemas';
import type {
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Log } from '../core/log';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  Log,
  ZodTypeProvider
>;

/** A route's `response`: its reply, or an error. */
export const answers = <T extends z.ZodType>(schema: T) => ({ 200: schema, default: errorReply });
export const NO_CONTENT = { 204: z.undefined().describe('Done.'), default: errorReply };

export const SIGNED_IN = [{ bearer: [] }];
export const MAYBE_SIGNED_IN: Record<string, string[]>[] = [{}, ...SIGNED_IN];
