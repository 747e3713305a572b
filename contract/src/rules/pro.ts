import type { Entitlement } from '../schemas/billing';

export const NO_ENTITLEMENT: Entitlement = { plan: 'none', inTrial: false, expiresAt: null };
export const TRIAL_DAYS = 7;
/** How long a phone that cannot ask the server still honours an expired plan. */
export const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

export const FREE_GENERATIONS_A_MONTH = 3;
export const PRO_GENERATIONS_A_DAY = 50;

export function isEntitled({ plan, expiresAt }: Entitlement, nowMs: number, graceMs = 0): boolean {
  return plan !== 'none' && (expiresAt === null || nowMs < Date.parse(expiresAt) + graceMs);
}
