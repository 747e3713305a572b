import { localize, type Localized } from '@city-stories/contract';
import { useAppSelector } from '@/store/hooks';

export const useLanguage = () => useAppSelector((state) => state.settings.language);

/** Picks the user's language out of a story's or city's maps. */
export function useLocalize() {
  const lang = useLanguage();
  return (map: Localized) => localize(map, lang);
}
