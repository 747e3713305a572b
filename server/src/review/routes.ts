import { id, reportRequest } from '@city-stories/contract/schemas';
import { z } from 'zod';
import { LIMITS } from '../core/rateLimits';
import { answers, NO_CONTENT, SIGNED_IN, type Api } from '../http/api';
import { OPERATOR, operatorOnly } from '../http/operator';
import type { Services } from '../services';
import { chapterReview, flagList } from './schemas';

export function reviewRoutes(api: Api, services: Services): void {
  const { review, callers, limits } = services;
  const params = z.object({ id });

  api.post(
    '/chapters/:id/report',
    {
      onRequest: [callers.required, limits.hook(LIMITS.report)],
      schema: {
        summary: 'Report a chapter',
        security: SIGNED_IN,
        params,
        body: reportRequest,
        response: NO_CONTENT,
      },
    },
    async ({ caller, params, body }, reply) => {
      await review.report(caller, params.id, body.reason);
      return reply.code(204).send();
    },
  );

  const onRequest = operatorOnly(services);
  const onChapter = (summary: string) => ({
    onRequest,
    schema: { summary, security: OPERATOR, params, response: answers(chapterReview) },
  });

  api.get(
    '/editor/flags',
    {
      onRequest,
      schema: {
        summary: 'List chapters that wait for review',
        security: OPERATOR,
        response: answers(flagList),
      },
    },
    () => review.list(),
  );
  api.get('/editor/chapters/:id', onChapter('Show a chapter and its reports'), ({ params }) =>
    review.show(params.id),
  );
  api.post('/editor/chapters/:id/restore', onChapter('Publish a chapter again'), ({ params }) =>
    review.restore(params.id),
  );
  api.post('/editor/chapters/:id/remove', onChapter('Take a chapter down'), ({ params }) =>
    review.remove(params.id),
  );
}
