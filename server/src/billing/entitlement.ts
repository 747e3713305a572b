import { isEntitled, NO_ENTITLEMENT, TRIAL_DAYS, type Entitlement, type Plan } from '@city-stories/contract';
import { addMonths } from 'date-fns/addMonths';
import { DAY_MS } from '../core/dates';
import type { purchases } from '../db/schema';

export type Terms = Omit<typeof purchases.$inferSelect, 'restoreCodeHash'>;

export function entitlementOf(terms: Terms | null | undefined): Entitlement {
  if (!terms) return NO_ENTITLEMENT;
  const { plan, inTrial, expiresAt } = terms;
  const entitlement = { plan, inTrial, expiresAt: expiresAt?.toISOString() ?? null };
  return isEntitled(entitlement, Date.now()) ? entitlement : NO_ENTITLEMENT;
}

export const trialDaysOf = (plan: Plan, withTrial: boolean) =>
  plan === 'annual' && withTrial ? TRIAL_DAYS : 0;

export function termsOf(plan: Plan, withTrial: boolean): Terms {
  const trialDays = trialDaysOf(plan, withTrial);
  if (trialDays) return { plan, inTrial: true, expiresAt: new Date(Date.now() + trialDays * DAY_MS) };
  const months = { monthly: 1, annual: 12, lifetime: undefined }[plan];
  return { plan, inTrial: false, expiresAt: months ? addMonths(Date.now(), months) : null };
}

const endOf = ({ expiresAt }: Terms) => expiresAt?.getTime() ?? Infinity;

export const outlasts = (a: Terms, b: Terms) => endOf(a) > endOf(b);
