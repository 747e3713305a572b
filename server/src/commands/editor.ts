import { LANGUAGES } from '@city-stories/contract';
import type { ChapterReview, FlagList } from '../review/schemas';
import { askServer } from './askServer';

/** Reports and generated text must not be able to drive the terminal. */
const print = (text: string) => console.log(text.replace(/(?!\n)\p{Cc}/gu, ' '));

const pathOf = (chapterId: string) => `/editor/chapters/${encodeURIComponent(chapterId)}`;

export async function listFlags(serverUrl?: string): Promise<void> {
  const { flags } = (await (await askServer('GET', '/editor/flags', serverUrl)).json()) as FlagList;
  if (!flags.length) print('No chapter is waiting for review.');
  for (const { chapterId, state, flaggedAt, reports } of flags) {
    print(`${flaggedAt.slice(0, 10)}  ${state.padEnd(7)}  reports: ${reports}  ${chapterId}`);
  }
}

export async function showChapter(chapterId: string, serverUrl?: string): Promise<void> {
  const review = (await (await askServer('GET', pathOf(chapterId), serverUrl)).json()) as ChapterReview;
  print(`${review.chapterId} (${review.source}) is ${review.state}.\nSources: ${review.sources.join('; ')}`);
  for (const reason of review.reasons) print(`Reported: ${reason}`);
  for (const lang of LANGUAGES) {
    if (review.body[lang]) print(`\n[${lang}] ${review.title[lang]}\n\n${review.body[lang]}`);
  }
}

export async function decide(
  verdict: 'restore' | 'remove',
  chapterId: string,
  serverUrl?: string,
): Promise<void> {
  const response = await askServer('POST', `${pathOf(chapterId)}/${verdict}`, serverUrl);
  print(`${chapterId} is ${((await response.json()) as ChapterReview).state}.`);
}
