import { INTERESTS, type ChapterKind, type Interest } from '@city-stories/contract';
import { Refusal } from '../core/errors';
import type { Catalogue } from './catalogue';
import type { ChapterEntry } from './entries';

const KIND_OF_INTEREST: Partial<Record<Interest, ChapterKind>> = {
  history: 'origins',
  food: 'food',
  legends: 'legends',
  language: 'language',
};

const isOfKind = (chapter: ChapterEntry, interest: Interest) => KIND_OF_INTEREST[interest] === chapter.kind;
const hasTopic = (chapter: ChapterEntry, interest: Interest) =>
  chapter.topics.some((topic) => topic === interest);

/** One chapter an interest, from the best-stocked cities: few enough to have their audio ready. */
export function onboardingChapters(catalogue: Catalogue): ChapterEntry[] {
  const chosen: ChapterEntry[] = [];
  for (const interest of INTERESTS) {
    const suits = (chapter: ChapterEntry) =>
      (isOfKind(chapter, interest) || hasTopic(chapter, interest)) && !catalogue.isHidden(chapter.id);
    const stocked = catalogue.curated.filter(({ seededChapters }) => seededChapters.some(suits));
    const entry = stocked.find(({ city }) => chosen.every(({ cityId }) => cityId !== city.id)) ?? stocked[0];
    if (entry) chosen.push(entry.seededChapters.find(suits)!);
  }
  return chosen;
}

/** A match of the chapter's kind outweighs any number of topic tags. */
export function bestMatch(candidates: ChapterEntry[], interests: Interest[]): ChapterEntry {
  const scoreOf = (chapter: ChapterEntry) =>
    (interests.some((interest) => isOfKind(chapter, interest)) ? INTERESTS.length : 0) +
    interests.filter((interest) => hasTopic(chapter, interest)).length;
  const [best] = candidates.toSorted((a, b) => scoreOf(b) - scoreOf(a));
  if (!best) throw new Refusal('chapter_not_found', 'The catalogue has no story to start with.');
  return best;
}
