import { z } from 'zod';
import { PLANS } from '../vocabulary';
import { instant } from './common';

export const entitlement = z.object({
  plan: z.enum([...PLANS, 'none']).describe('`none` once a plan has lapsed.'),
  inTrial: z.boolean(),
  expiresAt: instant.nullable(),
});
export type Entitlement = z.infer<typeof entitlement>;

export const planOffer = z.object({ plan: z.enum(PLANS), trialDays: z.int() });
export type PlanOffer = z.infer<typeof planOffer>;

export const planList = z.object({
  plans: z.array(planOffer).describe('Empty when billing is switched off.'),
});
export type PlanList = z.infer<typeof planList>;

export const purchaseRequest = z.object({ plan: z.enum(PLANS) });
export const restoreRequest = z.object({ restoreCode: z.string().min(1).max(100) });

export const purchaseReply = z.object({ entitlement, restoreCode: z.string() });
export type PurchaseReply = z.infer<typeof purchaseReply>;
