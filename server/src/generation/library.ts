import type { Language } from '@city-stories/contract';
import type { City } from '@city-stories/contract/schemas';
import type { CitySeed } from '../seeds/format';
import type { WrittenQuestion } from './checks/quiz';
import type { Database } from './jobs/tables';
import type { WrittenKind } from './sources/dossier';
import type { WrittenChapter } from './writer';

export interface StoredChapter {
  id: string;
  kind: string;
  body: Partial<Record<Language, string>>;
}

export interface NewChapter extends WrittenChapter {
  id: string;
  cityId: string;
  kind: WrittenKind;
  lang: Language;
  publishedOn?: string;
}

/** What generation needs of the catalogue. Methods that take `tx` write inside the job's transaction. */
export interface Library {
  curated: CitySeed[];
  findCity(cityId: string): Promise<City | undefined>;
  /** Generated and nightly chapters, hidden ones too. */
  chaptersOf(cityId: string): Promise<StoredChapter[]>;
  /** Each pair of a favourite city and a language among users who are Pro now. */
  proFavourites(): Promise<{ cityId: string; lang: Language }[]>;
  /** Replaces a failed city of the same id. */
  saveCity(tx: Database, city: City, placeId: number, createdBy: string): Promise<void>;
  setStatus(tx: Database, cityId: string, status: 'ready' | 'failed'): Promise<void>;
  /** Adds the language to the chapter, which is made if it is new. */
  saveChapter(tx: Database, chapter: NewChapter): Promise<void>;
  saveQuiz(tx: Database, cityId: string, lang: Language, questions: WrittenQuestion[]): Promise<void>;
  /** Called after each commit, for caches. */
  changed(cityId: string): Promise<void>;
}
