import {
  progressBatch,
  progressBatchReply,
  progressEvent,
  progressReply,
} from '@city-stories/contract/schemas';
import { LIMITS } from '../core/rateLimits';
import { answers, SIGNED_IN, type Api } from '../http/api';
import type { Services } from '../services';

export function progressRoutes(api: Api, { accounts, progress, callers, limits }: Services): void {
  const onRequest = [callers.required, limits.hook(LIMITS.write)];
  const security = SIGNED_IN;

  api.post(
    '/progress',
    {
      onRequest,
      schema: {
        summary: 'Record one event',
        security,
        body: progressEvent,
        response: answers(progressReply),
      },
    },
    async ({ caller, body }) => {
      await progress.record(caller, body);
      return accounts.standing(caller.userId);
    },
  );

  api.post(
    '/progress/batch',
    {
      onRequest,
      schema: {
        summary: 'Record queued events',
        security,
        body: progressBatch,
        response: answers(progressBatchReply),
      },
    },
    ({ caller, body }) => progress.recordBatch(caller, body.events),
  );
}
