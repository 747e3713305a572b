import { CORE_KINDS } from '@city-stories/contract';
import type { SeedText } from './format';
import type { KeyPath } from './read';

export interface Passage {
  path: KeyPath;
  text: string;
  form: 'chapter' | 'landmark' | 'line';
}

/** Every piece of writing in a language file, with where it stands. */
export function passagesOf({ tagline, chapters, landmarks, quiz }: SeedText): Passage[] {
  return [
    { path: ['tagline'], text: tagline, form: 'line' },
    ...CORE_KINDS.flatMap((kind): Passage[] => [
      { path: ['chapters', kind, 'title'], text: chapters[kind].title, form: 'line' },
      { path: ['chapters', kind, 'body'], text: chapters[kind].body, form: 'chapter' },
    ]),
    ...Object.entries(landmarks).flatMap(([key, { teaser, story }]): Passage[] => [
      { path: ['landmarks', key, 'teaser'], text: teaser, form: 'line' },
      { path: ['landmarks', key, 'story'], text: story, form: 'landmark' },
    ]),
    ...quiz.map(({ ask }, index): Passage => ({ path: ['quiz', index, 'ask'], text: ask, form: 'line' })),
  ];
}

export const wordsOf = (text: string) => text.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word));
