import { CHAPTER_KINDS, type ChapterKind } from '../vocabulary';

/** `lisbon_food`, `lisbon_landmark_belem-tower`, `lisbon_daily_2027-01-06`: stable however the text changes. */
export function chapterIdOf(cityId: string, kind: ChapterKind, key?: string): string {
  return key ? `${cityId}_${kind}_${key}` : `${cityId}_${kind}`;
}

export function parseChapterId(chapterId: string): { cityId: string; kind: ChapterKind | undefined } {
  const [cityId = '', kind] = chapterId.split('_');
  return { cityId, kind: CHAPTER_KINDS.find((known) => known === kind) };
}
