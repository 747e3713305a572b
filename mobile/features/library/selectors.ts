import {
  parseChapterId,
  type Chapter,
  type CityDetail,
  type Language,
  type Story,
} from '@city-stories/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@/store';
import type { CityKey } from './libraryApi';

export const selectSavedCity = (state: RootState, { cityId, lang }: CityKey) =>
  state.saved.cities.find((saved) => saved.detail.city.id === cityId && saved.lang === lang)?.detail;

/** A story that came by itself, before the rest of its city: a daily one, or the first. */
export const selectLoneStory = ({ saved }: RootState, chapterId: string, lang: Language): Story | undefined =>
  [...saved.daily, saved.firstStory].find(
    (story) => story?.chapter.id === chapterId && story.lang === lang,
  ) ?? undefined;

export const selectCitiesById = createSelector(
  [(state: RootState) => state.catalogue.cities, (state: RootState) => state.catalogue.generated],
  (cities, generated) => new Map([...cities, ...Object.values(generated)].map((city) => [city.id, city])),
);

export const cityKeyOf = (chapterId: string, lang: Language): CityKey => ({
  cityId: parseChapterId(chapterId).cityId,
  lang,
});

export const storiesOf = (detail: CityDetail) => [...detail.chapters, ...detail.landmarkStories];

export const findChapter = (detail: CityDetail | undefined, chapterId: string) =>
  detail && storiesOf(detail).find(({ id }) => id === chapterId);

/** Landmark stories stand alone; chapters lead on to the next that the user has not hidden. */
export function chapterAfter(detail: CityDetail, chapterId: string, hidden: string[]): Chapter | undefined {
  const index = detail.chapters.findIndex(({ id }) => id === chapterId);
  return index < 0 ? undefined : detail.chapters.slice(index + 1).find(({ id }) => !hidden.includes(id));
}

export const selectIsDaily = ({ saved }: RootState, chapterId: string, localDate: string) =>
  saved.daily.some(({ date, chapter }) => date === localDate && chapter.id === chapterId);
