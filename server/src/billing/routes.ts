import { planList, purchaseReply, purchaseRequest, restoreRequest } from '@city-stories/contract/schemas';
import { LIMITS } from '../core/rateLimits';
import { answers, MAYBE_SIGNED_IN, SIGNED_IN, type Api } from '../http/api';
import type { Services } from '../services';

export function billingRoutes(api: Api, { billing, callers, limits }: Services): void {
  const onRequest = [callers.required, limits.hook(LIMITS.purchase)];
  const purchase = { security: SIGNED_IN, response: answers(purchaseReply) };

  api.get(
    '/plans',
    {
      onRequest: callers.optional,
      schema: { summary: 'List the Pro plans', security: MAYBE_SIGNED_IN, response: answers(planList) },
    },
    ({ caller }) => billing.plans(caller),
  );

  api.post(
    '/purchases',
    { onRequest, schema: { summary: 'Take a plan, at no charge', body: purchaseRequest, ...purchase } },
    ({ caller, body }) => billing.purchase(caller, body.plan),
  );

  api.post(
    '/purchases/restore',
    { onRequest, schema: { summary: 'Restore a plan by its code', body: restoreRequest, ...purchase } },
    ({ caller, body }) => billing.restore(caller, body.restoreCode),
  );
}
