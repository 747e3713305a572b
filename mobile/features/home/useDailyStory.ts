import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useEffect } from 'react';
import { localDateOf } from '@/shared/format';
import { useToday } from '@/shared/useToday';
import { useAppSelector } from '@/store/hooks';
import { libraryApi } from '../library/libraryApi';
import { useLanguage } from '../settings/useLanguage';

/** Enough for a long weekend with roaming off. */
const DAYS_KEPT_AHEAD = 4;

export function useDailyStory() {
  const today = useToday();
  const lang = useLanguage();
  const query = libraryApi.useDailyQuery({ date: today, lang });
  const prefetch = libraryApi.usePrefetch('daily');
  const story = useAppSelector((state) =>
    state.saved.daily.find((day) => day.date === today && day.lang === lang),
  );
  const isFinished = useAppSelector((state) => state.progress.ledger.dailyDates.includes(today));

  const isReached = Boolean(query.currentData);
  useEffect(() => {
    for (let days = 1; isReached && days <= DAYS_KEPT_AHEAD; days++) {
      prefetch({ date: localDateOf(addDays(parseISO(today), days)), lang });
    }
  }, [isReached, prefetch, today, lang]);

  return { story, isFinished, query };
}
