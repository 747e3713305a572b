import { parseChapterId, type Language, type Point } from '@city-stories/contract';
import { LRUCache } from 'lru-cache';
import { isPro, type Caller } from '../accounts/callers';
import { KeptReply } from '../http/json';
import type { Narration } from '../narration';
import type { Catalogue } from './catalogue';
import type { ChapterEntry, LandmarkEntry } from './entries';
import { chapterView, cityView, landmarkView, type Reader } from './views';

const KEPT_REPLY_BYTES = 96 * 2 ** 20;

/** Builds the catalogue's replies, and keeps those that are the same for a whole tier of readers. */
export class Reading {
  private readonly kept = new LRUCache<string, KeptReply>({
    maxSize: KEPT_REPLY_BYTES,
    sizeCalculation: ({ plain }) => plain.length,
  });
  private readonly landmarkJson = new Map<LandmarkEntry, Partial<Record<Language, string>>>();

  constructor(
    private readonly catalogue: Catalogue,
    private readonly narration: Narration,
  ) {}

  list(offset: number, limit: number): KeptReply {
    const { curated } = this.catalogue;
    return this.keep(`list ${offset} ${limit}`, () =>
      pageJson(curated.slice(offset, offset + limit), curated.length),
    );
  }

  search(query: string, offset: number, limit: number): string {
    const ids = this.catalogue.search(query);
    return pageJson(
      ids.slice(offset, offset + limit).map((id) => this.catalogue.get(id)),
      ids.length,
    );
  }

  nearby(point: Point, lang: Language): string {
    const found = this.catalogue.landmarksNear(point).map((landmark) => {
      if (!this.landmarkJson.has(landmark)) this.landmarkJson.set(landmark, {});
      return (this.landmarkJson.get(landmark)![lang] ??= JSON.stringify(landmarkView(landmark, lang)));
    });
    return `{"landmarks":[${found.join()}]}`;
  }

  /** Answers at once, without a promise, when the reply is kept. */
  city(caller: Caller, cityId: string, lang?: Language): KeptReply | Promise<KeptReply> {
    const reader = { lang, isPro: isPro(caller) };
    const reported = caller.reportedChapterIds.filter((id) => parseChapterId(id).cityId === cityId);
    const key = `${cityId} ${this.variantOf(cityId, reader)} ${reported.join()}`;
    return this.kept.get(key) ?? this.buildCity(key, cityId, reader, reported);
  }

  /** A `story`, or with a date a `dailyStory`. */
  story(caller: Caller, chapter: ChapterEntry, lang?: Language, date?: string): KeptReply {
    const reader = { lang, isPro: isPro(caller) };
    return this.keep(`${chapter.id} ${this.variantOf(chapter.cityId, reader)} ${date}`, () =>
      JSON.stringify({
        date,
        city: this.catalogue.get(chapter.cityId).city,
        chapter: chapterView(chapter, reader, this.narration),
      }),
    );
  }

  private variantOf(cityId: string, { lang, isPro }: Reader): string {
    return `${lang} ${isPro} ${this.catalogue.versionOf(cityId)} ${this.narration.urlEpoch()}`;
  }

  private async buildCity(
    key: string,
    cityId: string,
    reader: Reader,
    reported: string[],
  ): Promise<KeptReply> {
    const entry = await this.catalogue.fetch(cityId);
    const chapters = await this.catalogue.chaptersOf(entry);
    const visible = chapters.filter(({ id }) => !this.catalogue.isHidden(id) && !reported.includes(id));
    return this.keep(key, () => JSON.stringify(cityView(entry, visible, reader, this.narration)));
  }

  private keep(key: string, write: () => string): KeptReply {
    let reply = this.kept.get(key);
    if (!reply) this.kept.set(key, (reply = new KeptReply(write())));
    return reply;
  }
}

const pageJson = (page: { json: string }[], total: number) =>
  `{"cities":[${page.map(({ json }) => json).join()}],"total":${total}}`;
