import {
  EMPTY_LEDGER,
  isAcceptedDate,
  ledgerOfEvent,
  mergeLedgers,
  OLDEST_STREAK_DAYS,
  type Ledger,
  type ProgressBatchReply,
  type ProgressEvent,
} from '@city-stories/contract';
import type { Caller } from '../accounts/callers';
import { lockUser, updateUser } from '../accounts/repository';
import type { Catalogue } from '../catalogue/catalogue';
import { utcDate } from '../core/dates';
import { Refusal } from '../core/errors';
import type { DailyStories } from '../daily/service';
import type { Database } from '../db/database';
import { chapterIdsOf, readLedger, writeChapters } from './repository';

/** An offset can push a wild clock's instant out of the four-digit years that the contract allows. */
const isWritable = (instant: string) => /^\d{4}-/.test(new Date(instant).toISOString());

/** Merging ledgers is idempotent, so a replayed event counts once without its id being kept. */
export class Progress {
  constructor(
    private readonly database: Database,
    private readonly catalogue: Catalogue,
    private readonly daily: DailyStories,
  ) {}

  async record(caller: Caller, event: ProgressEvent): Promise<void> {
    if (!isAcceptedDate(event.localDate, utcDate())) {
      throw new Refusal(
        'invalid_request',
        `localDate: must be from ${OLDEST_STREAK_DAYS} days back to one day ahead`,
      );
    }
    const earned = await this.ledgerOf(event);
    if (earned instanceof Refusal) throw earned;
    await this.add(caller, earned);
  }

  async recordBatch(caller: Caller, events: ProgressEvent[]): Promise<ProgressBatchReply> {
    const skipped: string[] = [];
    let total = EMPTY_LEDGER;
    for (const event of events) {
      const earned = await this.ledgerOf(event);
      if (earned instanceof Refusal) skipped.push(event.eventId);
      else total = mergeLedgers(total, earned);
    }
    await this.add(caller, total);
    return { skipped };
  }

  private async ledgerOf(event: ProgressEvent): Promise<Ledger | Refusal> {
    const { chapterId, type, localDate, at } = event;
    const chapter = await this.catalogue.findChapter(chapterId);
    if (!chapter) return new Refusal('chapter_not_found', 'There is no such chapter.');
    if (type === 'unlocked' && chapter.kind !== 'landmark') {
      return new Refusal('invalid_request', "chapterId: only a landmark's story can be unlocked");
    }
    const isDaily =
      type === 'finished' &&
      isAcceptedDate(localDate, utcDate()) &&
      (await this.daily.isOf(localDate, chapterId));
    return ledgerOfEvent({ ...event, at: at && isWritable(at) ? at : undefined }, isDaily);
  }

  private async add({ userId }: Caller, earned: Ledger): Promise<void> {
    const chapterIds = chapterIdsOf(earned);
    if (!chapterIds.length) return;
    await this.database.transaction(async (tx) => {
      const user = await lockUser(tx, userId);
      const merged = mergeLedgers(await readLedger(tx, user, chapterIds), earned);
      await writeChapters(tx, userId, merged);
      if (earned.dailyDates.length) await updateUser(tx, userId, { dailyDates: merged.dailyDates });
    });
  }
}
