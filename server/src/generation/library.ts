import type { Language } from '@city-stories/contract';
import type { City, CityDetail } from '@city-stories/contract/schemas';
import type { Db } from '../db/database';
import type { CitySeed } from '../seeds/format';
import type { WrittenQuestion } from './checks/quiz';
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
  saveCity(tx: Db, city: City, placeId: number, createdBy: string): Promise<void>;
  setStatus(tx: Db, cityId: string, status: 'ready' | 'failed'): Promise<void>;
  /** Adds the language to the chapter, which is made if it is new. */
  saveChapter(tx: Db, chapter: NewChapter): Promise<void>;
  saveQuiz(tx: Db, cityId: string, lang: Language, questions: WrittenQuestion[]): Promise<void>;
  setWriting(tx: Db, cityId: string, lang: Language, progress: CityDetail['writing']): Promise<void>;
  /** A transaction, after which every server reads the city anew. */
  change(cityId: string, work: (tx: Db) => Promise<void>): Promise<void>;
}
