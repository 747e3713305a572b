import type { Caller } from '../accounts/callers';
import type { Catalogue } from '../catalogue/catalogue';
import type { Database } from '../db/database';
import * as repository from './repository';
import type { ChapterReview, FlagList } from './schemas';

/** PostgreSQL cannot store a NUL, and other control characters would drive an editor's terminal. */
const asPlainText = (text: string) => text.replace(/[\p{Cc}\p{Cs}]+/gu, ' ').trim();

export class Review {
  constructor(
    private readonly database: Database,
    private readonly catalogue: Catalogue,
  ) {}

  /** A generated chapter goes out of everyone's sight; a curated one only out of the reporter's. */
  async report({ userId }: Caller, chapterId: string, reason: string): Promise<void> {
    const { source } = await this.catalogue.getChapter(chapterId);
    await this.database.transaction(async (tx, announce) => {
      await repository.insertReport(tx, { userId, chapterId, reason: asPlainText(reason) });
      await repository.raiseFlag(tx, chapterId, source === 'ai' ? 'hidden' : 'flagged');
      await announce('user', userId);
      if (source === 'ai') await announce('flag', chapterId);
    });
  }

  async list(): Promise<FlagList> {
    const flags = await repository.listWaitingFlags(this.database.db);
    return { flags: flags.map((flag) => ({ ...flag, flaggedAt: flag.flaggedAt.toISOString() })) };
  }

  async show(chapterId: string): Promise<ChapterReview> {
    const { db } = this.database;
    const { source, title, body, sources } = await this.catalogue.getChapter(chapterId);
    const state = (await repository.findFlag(db, chapterId))?.state ?? 'published';
    return {
      chapterId,
      state,
      source,
      title,
      body,
      sources,
      reasons: await repository.listReasons(db, chapterId),
    };
  }

  async restore(chapterId: string): Promise<ChapterReview> {
    await this.database.transaction(async (tx, announce) => {
      for (const userId of await repository.clearFlag(tx, chapterId)) await announce('user', userId);
      await announce('flag', chapterId);
    });
    return this.show(chapterId);
  }

  /** The text is kept, so that a removal can be undone and nobody loses their XP. */
  async remove(chapterId: string): Promise<ChapterReview> {
    await this.catalogue.getChapter(chapterId);
    await this.database.transaction(async (tx, announce) => {
      await repository.markRemoved(tx, chapterId);
      await announce('flag', chapterId);
    });
    return this.show(chapterId);
  }
}
