import {
  STANDARD_VOICE,
  standingOf,
  type Account,
  type Preferences,
  type Quota,
  type Session,
  type SessionRequest,
} from '@city-stories/contract';
import { entitlementOf } from '../billing/entitlement';
import type { Catalogue } from '../catalogue/catalogue';
import { todayIn, utcDate } from '../core/dates';
import { Refusal } from '../core/errors';
import { digest, randomSecret } from '../core/secrets';
import type { Database, Db } from '../db/database';
import { deleteOpenDuels } from '../duels/repository';
import { forgetCharges } from '../generation/jobs/quota';
import { signedOut } from '../http/errorReplies';
import { readLedger } from '../progress/repository';
import { listReportedChapterIds } from '../review/repository';
import { isPro, newToken, type Caller } from './callers';
import * as repository from './repository';

/** How much of their allowance of generated cities a user has spent. */
export type ReadUsage = (
  db: Db,
  userId: string,
  isPro: boolean,
) => Promise<{ quota: Quota; thisMonth: number }>;

const DEFAULT_PREFERENCES: Preferences = {
  language: 'en',
  interests: [],
  timezone: 'UTC',
  voiceId: STANDARD_VOICE,
  notifyHour: null,
};

export class Accounts {
  constructor(
    private readonly database: Database,
    private readonly catalogue: Catalogue,
    private readonly readUsage: ReadUsage,
  ) {}

  /** Renews the account of a device secret, or makes a new one. */
  async signIn({ deviceSecret: known, ...preferences }: SessionRequest): Promise<Session> {
    const deviceSecret = known ?? randomSecret();
    const secretHash = digest(deviceSecret);
    const { userId, token } = await this.database.transaction(async (tx, announce) => {
      const userId = known
        ? await repository.findUserIdBySecret(tx, secretHash)
        : await repository.insertUser(tx, secretHash, { ...DEFAULT_PREFERENCES, ...preferences });
      if (!userId) throw new Refusal('account_gone', 'No account has this device secret.');
      if (known) {
        await repository.dropOldSessions(tx, userId);
        await announce('user', userId);
      }
      const token = newToken(userId);
      await repository.insertSession(tx, userId, digest(token));
      return { userId, token };
    });
    return { token, deviceSecret, user: (await this.standing(userId)).user };
  }

  async standing(userId: string): Promise<Omit<Account, 'favourites' | 'hiddenChapterIds'>> {
    const { db } = this.database;
    const row = await repository.findUser(db, userId);
    if (!row) throw signedOut();
    const { language, interests, timezone, voiceId, notifyHour } = row;
    const entitlement = entitlementOf(row.bought);
    const hasPro = isPro({ entitlement });
    const ledger = await readLedger(db, row);
    const { stamps, ...standing } = standingOf(ledger, todayIn(timezone));
    const { quota, thisMonth } = await this.readUsage(db, userId, hasPro);
    return {
      user: {
        id: userId,
        ...{ language, interests, timezone, voiceId, notifyHour },
        ...standing,
        isPro: hasPro,
        aiGenerationsThisMonth: thisMonth,
        monthKey: utcDate().slice(0, 7),
      },
      stamps: stamps.map((stamp) => ({
        ...stamp,
        medalDesign: this.catalogue.find(stamp.cityId)?.city.scene.motif ?? 'arch',
      })),
      entitlement,
      quota,
      ledger,
    };
  }

  async read({ userId }: Caller): Promise<Account> {
    const { db } = this.database;
    return {
      ...(await this.standing(userId)),
      favourites: await repository.listFavourites(db, userId),
      hiddenChapterIds: await listReportedChapterIds(db, userId),
    };
  }

  async setPreferences(caller: Caller, changes: Partial<Preferences>): Promise<Account> {
    await repository.updateUser(this.database.db, caller.userId, changes);
    return this.read(caller);
  }

  async addFavourite({ userId }: Caller, cityId: string): Promise<void> {
    await repository.insertFavourite(this.database.db, userId, this.catalogue.get(cityId).city.id);
  }

  removeFavourite({ userId }: Caller, cityId: string): Promise<void> {
    return repository.deleteFavourite(this.database.db, userId, cityId);
  }

  delete({ userId }: Caller): Promise<void> {
    return this.database.transaction(async (tx, announce) => {
      await deleteOpenDuels(tx, userId);
      await forgetCharges(tx, userId);
      await repository.deleteUser(tx, userId);
      await announce('user', userId);
    });
  }
}
