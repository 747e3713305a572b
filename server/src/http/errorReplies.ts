import { ERROR_STATUS } from '@city-stories/contract';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../core/errors';
import { withoutQuery } from '../core/log';
import { errorCodeOf, isDiskFull } from '../db/database';

export const MAX_BODY_BYTES = 256 * 1024;

const FOREIGN_KEY_VIOLATION = '23503';
const RETRY_SEC = 5;

/** PostgreSQL's classes for a lost connection, a lack of resources and a shutdown, and the driver's own. */
function isDatabaseDown(error: Error): boolean {
  const code = errorCodeOf(error) ?? '';
  const { message } = withoutQuery(error) as Error;
  return (
    /^(08|53|57P|ECONN|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/.test(code) ||
    (error instanceof DrizzleQueryError && code === 'EPIPE') ||
    /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection error)/.test(
      message,
    )
  );
}

function refusalOfRequest({ validation, validationContext, statusCode, code }: FastifyError) {
  if (validation) {
    const causes = validation
      .slice(0, 3)
      .map(
        ({ instancePath, message }) =>
          `${instancePath.slice(1).replaceAll('/', '.') || validationContext}: ${message}`,
      );
    return new Refusal('invalid_request', causes.join('; '));
  }
  if (!statusCode || statusCode >= 500) return undefined;
  if (statusCode === 403) return new Refusal('forbidden', 'That path is not served.');
  if (statusCode === 404) return new Refusal('not_found', 'There is nothing at this address.');
  if (statusCode === 413)
    return new Refusal('too_large', `A body may be ${MAX_BODY_BYTES / 1024} KiB at most.`);
  if (statusCode === 415) return new Refusal('unsupported_media_type', 'Send the body as application/json.');
  if (statusCode === 416) return new Refusal('range_not_satisfiable', 'That range is outside the file.');
  // The parser's own message would quote the body or the URL.
  const cause = code?.includes('JSON')
    ? 'The body is not valid JSON.'
    : 'The address or headers are malformed.';
  return new Refusal('invalid_request', cause);
}

function refusalOfFault(error: Error): Refusal {
  if (isDiskFull(error)) {
    return new Refusal('storage_full', "The server's disk is full, so nothing was saved.", RETRY_SEC);
  }
  if (isDatabaseDown(error)) {
    return new Refusal('unavailable', 'The database cannot be reached. Try again shortly.', RETRY_SEC);
  }
  return new Refusal('internal', 'Something went wrong on the server.');
}

export const signedOut = () =>
  new Refusal('unauthorized', 'Send a valid token as "Authorization: Bearer …".');

function refusalOf(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  // The account was deleted while this request ran.
  if (errorCodeOf(error) === FOREIGN_KEY_VIOLATION) return signedOut();
  const badRequest = refusalOfRequest(error);
  if (badRequest) return badRequest;
  const fault = refusalOfFault(error);
  request.log.error({ err: error, req: request }, fault.message);
  return fault;
}

/** The one place where errors become HTTP. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterSec } = refusalOf(error, request);
  const status = ERROR_STATUS[code];
  if (retryAfterSec || status === 429) reply.header('retry-after', retryAfterSec ?? 60);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .code(status)
    .removeHeader('content-encoding')
    .headers({ 'content-type': 'application/json; charset=utf-8', 'cache-control': 'no-store' })
    .send(JSON.stringify({ error: code, message }));
}
