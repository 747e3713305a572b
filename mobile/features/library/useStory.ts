import { parseChapterId } from '@city-stories/contract';
import { useAppSelector } from '@/store/hooks';
import { useLanguage } from '../settings/useLanguage';
import { findChapter, selectLoneStory } from './selectors';
import { useCityDetail } from './useCityDetail';

export function useStory(chapterId: string) {
  const lang = useLanguage();
  const { detail, query } = useCityDetail(parseChapterId(chapterId).cityId);
  const lone = useAppSelector((state) => selectLoneStory(state, chapterId, lang));
  // Once the server has answered, a chapter that it left out is gone.
  const chapter = findChapter(detail, chapterId) ?? (query.currentData ? undefined : lone?.chapter);
  return { city: detail?.city ?? lone?.city, chapter, detail, query };
}
