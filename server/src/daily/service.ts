import { OLDEST_STREAK_DAYS } from '@city-stories/contract';
import type { Catalogue } from '../catalogue/catalogue';
import type { ChapterEntry } from '../catalogue/entries';
import { DAY_MS, shiftDate } from '../core/dates';
import { Refusal } from '../core/errors';
import { Memo } from '../core/memo';
import { takeTurn, type Database } from '../db/database';
import { chooseDaily } from './choose';
import { findDailyChapterId, listServedSince, saveDaily } from './repository';

const DAYS_AHEAD = 7;
const REMEMBERED_DAYS = 400;

/** A day wider on each side, since the caller's today may not be UTC's. */
function isOffered(date: string): boolean {
  const ahead = Date.parse(date) / DAY_MS - Math.floor(Date.now() / DAY_MS);
  return ahead >= -OLDEST_STREAK_DAYS - 1 && ahead <= DAYS_AHEAD + 1;
}

/** A date's story is chosen when first asked for, and changes only if that chapter is taken down. */
export class DailyStories {
  private readonly chosen: Memo<string>;

  constructor(
    private readonly database: Database,
    private readonly catalogue: Catalogue,
  ) {
    this.chosen = new Memo((date) => findDailyChapterId(database.db, date), REMEMBERED_DAYS);
    database.watch('daily', (date) => this.chosen.forget(date));
  }

  /** Answers at once, without a promise, when the story is known. */
  of(date: string): ChapterEntry | Promise<ChapterEntry> {
    if (!isOffered(date)) {
      throw new Refusal(
        'invalid_request',
        `date: must be from ${OLDEST_STREAK_DAYS} days back to ${DAYS_AHEAD} days ahead`,
      );
    }
    return this.published(this.chosen.peek(date)) ?? this.findOrChoose(date);
  }

  async isOf(date: string, chapterId: string): Promise<boolean> {
    return (await this.chosen.get(date)) === chapterId;
  }

  private published(chapterId: string | undefined): ChapterEntry | undefined {
    return chapterId && !this.catalogue.isHidden(chapterId)
      ? this.catalogue.findSeededChapter(chapterId)
      : undefined;
  }

  private async findOrChoose(date: string): Promise<ChapterEntry> {
    return this.published(await this.chosen.get(date)) ?? this.choose(date);
  }

  private choose(date: string): Promise<ChapterEntry> {
    return this.database.transaction(async (tx, announce) => {
      await takeTurn(tx, 'daily story');
      await announce('daily', date);
      const settled = this.published(await findDailyChapterId(tx, date));
      if (settled) return settled;

      const candidates = this.catalogue.curated
        .flatMap(({ seededChapters }) => seededChapters)
        .filter(({ id, kind }) => kind !== 'landmark' && !this.catalogue.isHidden(id))
        .map(({ id }) => id);
      const served = await listServedSince(tx, shiftDate(date, -REMEMBERED_DAYS));
      const chapter = this.published(chooseDaily(date, candidates, served));
      if (!chapter) throw new Refusal('chapter_not_found', 'The catalogue has no story to offer.');
      await saveDaily(tx, date, chapter.id);
      return chapter;
    });
  }
}
