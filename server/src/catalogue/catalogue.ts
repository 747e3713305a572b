import { parseChapterId, type Language, type Point } from '@city-stories/contract';
import { Refusal } from '../core/errors';
import { Memo } from '../core/memo';
import type { Database } from '../db/database';
import type { SpokenText } from '../narration';
import { listHiddenChapterIds } from '../review/repository';
import type { CitySeed } from '../seeds/format';
import { chaptersOfRows, entryOfRow, entryOfSeed, type ChapterEntry, type CityEntry } from './entries';
import { LandmarkIndex } from './landmarkIndex';
import { listGeneratedChapters, listGeneratedCities } from './repository';
import { SearchIndex } from './searchIndex';

const CITIES_WITH_CHAPTERS_KEPT = 4000;

export function spokenTextOf({ title, body, say }: ChapterEntry, lang: Language): SpokenText | undefined {
  return body[lang] === undefined
    ? undefined
    : { title: title[lang] ?? '', body: body[lang], say: say[lang] ?? {} };
}

/** Every city, in memory. Curated ones come from the seeds; generated ones follow the database. */
export class Catalogue {
  /** Those with the most landmarks first. */
  readonly curated: readonly CityEntry[];
  private readonly curatedById: Map<string, CityEntry>;
  private readonly generatedById = new Map<string, CityEntry>();
  private readonly curatedIndex = new SearchIndex();
  private readonly generatedIndex = new SearchIndex();
  private readonly landmarkIndex: LandmarkIndex;
  private readonly storedChapters: Memo<ChapterEntry[]>;
  private hidden = new Set<string>();
  private readonly versions = new Map<string, number>();
  private overallVersion = 0;
  private lastRefresh: Promise<unknown> = Promise.resolve();

  private constructor(
    seeds: CitySeed[],
    private readonly database: Database,
  ) {
    this.curated = seeds.map(entryOfSeed).sort((a, b) => b.landmarks.length - a.landmarks.length);
    this.curatedById = new Map(this.curated.map((entry) => [entry.city.id, entry]));
    for (const entry of this.curated) this.curatedIndex.add(entry);
    this.landmarkIndex = new LandmarkIndex(this.curated.flatMap(({ landmarks }) => landmarks));
    this.storedChapters = new Memo(
      async (cityId) => chaptersOfRows(await listGeneratedChapters(database.db, cityId)),
      CITIES_WITH_CHAPTERS_KEPT,
    );
  }

  static async open(seeds: CitySeed[], database: Database): Promise<Catalogue> {
    const catalogue = new Catalogue(seeds, database);
    database.watch('city', (cityId) => catalogue.inTurn(() => catalogue.refreshCities(cityId)));
    database.watch('flag', () => catalogue.inTurn(() => catalogue.refreshFlags()));
    await catalogue.inTurn(() => catalogue.refreshCities());
    await catalogue.inTurn(() => catalogue.refreshFlags());
    return catalogue;
  }

  find(cityId: string): CityEntry | undefined {
    return this.curatedById.get(cityId) ?? this.generatedById.get(cityId);
  }

  get(cityId: string): CityEntry {
    const entry = this.find(cityId);
    if (!entry) throw new Refusal('city_not_found', 'There is no such city.');
    return entry;
  }

  /** Like `get`, but asks the database for a city that another server may have made a moment ago. */
  async fetch(cityId: string): Promise<CityEntry> {
    if (!this.find(cityId) && (await listGeneratedCities(this.database.db, cityId)).length) {
      await this.inTurn(() => this.refreshCities(cityId));
    }
    return this.get(cityId);
  }

  /** Ids of curated cities, then of generated ones that are ready. */
  search(query: string): readonly string[] {
    const curated = this.curatedIndex.search(query);
    const generated = this.generatedById.size ? this.generatedIndex.search(query) : [];
    return generated.length ? curated.concat(generated) : curated;
  }

  landmarksNear(point: Point) {
    return this.landmarkIndex.near(point).filter(({ storyChapterId }) => !this.isHidden(storyChapterId));
  }

  /** Hidden chapters too. */
  async chaptersOf({ city, seededChapters }: CityEntry): Promise<ChapterEntry[]> {
    return [...seededChapters, ...((await this.storedChapters.get(city.id)) ?? [])];
  }

  findSeededChapter(chapterId: string): ChapterEntry | undefined {
    return this.find(parseChapterId(chapterId).cityId)?.seededChapters.find(({ id }) => id === chapterId);
  }

  /** Finds a hidden chapter too. */
  async findChapter(chapterId: string): Promise<ChapterEntry | undefined> {
    const entry = this.find(parseChapterId(chapterId).cityId);
    if (!entry) return undefined;
    return (
      this.findSeededChapter(chapterId) ?? (await this.chaptersOf(entry)).find(({ id }) => id === chapterId)
    );
  }

  async getChapter(chapterId: string): Promise<ChapterEntry> {
    const chapter = await this.findChapter(chapterId);
    if (!chapter) throw new Refusal('chapter_not_found', 'There is no such chapter.');
    return chapter;
  }

  /** Whether a chapter is out of everyone's sight. */
  isHidden(chapterId: string): boolean {
    return this.hidden.has(chapterId);
  }

  async findSpokenText(chapterId: string, lang: Language): Promise<SpokenText | undefined> {
    const chapter = this.isHidden(chapterId) ? undefined : await this.findChapter(chapterId);
    return chapter && spokenTextOf(chapter, lang);
  }

  /** Grows whenever something that a reader of this city sees may have changed. */
  versionOf(cityId: string): number {
    return this.overallVersion + (this.versions.get(cityId) ?? 0);
  }

  /** One refresh at a time, so that an older read never lands after a newer one. */
  private inTurn(refresh: () => Promise<void>): Promise<void> {
    const turn = this.lastRefresh.then(refresh);
    this.lastRefresh = turn.catch(() => {});
    return turn;
  }

  private async refreshCities(cityId?: string): Promise<void> {
    const rows = await listGeneratedCities(this.database.db, cityId);
    for (const id of cityId ? [cityId] : [...this.generatedById.keys()]) {
      this.generatedById.delete(id);
      this.generatedIndex.remove(id);
    }
    const seeded = new Set(this.curated.map(({ geonamesId }) => geonamesId));
    for (const entry of rows.map(entryOfRow)) {
      this.generatedById.set(entry.city.id, entry);
      // A place that has since been curated keeps its old chapters for those who have them, but is listed once.
      if (entry.city.status === 'ready' && !seeded.has(entry.geonamesId)) this.generatedIndex.add(entry);
    }
    this.storedChapters.forget(cityId);
    if (cityId) this.versions.set(cityId, (this.versions.get(cityId) ?? 0) + 1);
    else this.overallVersion++;
  }

  private async refreshFlags(): Promise<void> {
    this.hidden = new Set(await listHiddenChapterIds(this.database.db));
    this.overallVersion++;
  }
}
