import { PLANS, type Plan, type PlanList, type PurchaseReply } from '@city-stories/contract';
import type { Caller } from '../accounts/callers';
import { findUser, lockUser, updateUser } from '../accounts/repository';
import { Refusal } from '../core/errors';
import { digest, randomCode } from '../core/secrets';
import type { Database, Db } from '../db/database';
import { entitlementOf, outlasts, termsOf, trialDaysOf, type Terms } from './entitlement';
import { findPurchase, insertPurchase } from './repository';

/** 79 bits: past guessing, and still short enough to type. */
const RESTORE_CODE_LENGTH = 16;

const inGroups = (code: string) => code.replace(/.{4}(?!$)/g, '$&-');

/** One trial an account, and none for someone who has Pro already. */
const mayTry = (trialUsed: boolean, held?: Terms | null) => !trialUsed && entitlementOf(held).plan === 'none';

/** The store that charges nothing. It alone decides who is Pro. */
export class Billing {
  constructor(
    private readonly database: Database,
    private readonly isOpen: boolean,
  ) {}

  async plans({ userId }: Caller): Promise<PlanList> {
    if (!this.isOpen) return { plans: [] };
    const user = userId ? await findUser(this.database.db, userId) : undefined;
    const withTrial = !user || mayTry(user.trialUsed, user.bought);
    return { plans: PLANS.map((plan) => ({ plan, trialDays: trialDaysOf(plan, withTrial) })) };
  }

  async purchase({ userId }: Caller, plan: Plan): Promise<PurchaseReply> {
    if (!this.isOpen) throw new Refusal('billing_disabled', 'This server does not offer Pro.');
    return this.database.transaction(async (tx, announce) => {
      const user = await lockUser(tx, userId);
      const held = await findPurchase(tx, user.purchase);
      const bought = termsOf(plan, mayTry(user.trialUsed, held));
      // A repeated tap changes nothing, and no purchase shortens a plan.
      const keepsHeld = held && (entitlementOf(held).plan === plan || outlasts(held, bought));
      await announce('user', userId);
      return this.grant(tx, userId, keepsHeld ? held : bought);
    });
  }

  restore({ userId }: Caller, typed: string): Promise<PurchaseReply> {
    const code = typed.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
    return this.database.transaction(async (tx, announce) => {
      const user = await lockUser(tx, userId);
      const restored = await findPurchase(tx, digest(code));
      if (!restored) throw new Refusal('restore_not_found', 'No purchase has this restore code.');
      const held = await findPurchase(tx, user.purchase);
      await announce('user', userId);
      if (held && outlasts(held, restored)) return this.grant(tx, userId, held);
      return this.hold(tx, userId, code, restored);
    });
  }

  /** The app keeps only the last code that it got, so each new code carries the plan that now holds. */
  private async grant(tx: Db, userId: string, terms: Terms): Promise<PurchaseReply> {
    const code = randomCode(RESTORE_CODE_LENGTH);
    await insertPurchase(tx, digest(code), terms);
    return this.hold(tx, userId, code, terms);
  }

  private async hold(tx: Db, userId: string, code: string, terms: Terms): Promise<PurchaseReply> {
    await updateUser(tx, userId, { purchase: digest(code), ...(terms.inTrial && { trialUsed: true }) });
    return { entitlement: entitlementOf(terms), restoreCode: inGroups(code) };
  }
}
