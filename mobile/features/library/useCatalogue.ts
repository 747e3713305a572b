import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useLanguage } from '../settings/useLanguage';
import { libraryApi } from './libraryApi';
import { selectCitiesById } from './selectors';

export function useCatalogue() {
  const query = libraryApi.useCatalogueQuery();
  return { cities: useAppSelector((state) => state.catalogue.cities), query };
}

/** The cities behind some ids. Generated ones that this phone has not seen yet are fetched. */
export function useCitiesById(cityIds: string[]) {
  const dispatch = useAppDispatch();
  const lang = useLanguage();
  const known = useAppSelector(selectCitiesById);
  const { query } = useCatalogue();
  const unknown = query.isSuccess ? cityIds.filter((id) => !known.has(id)).join() : '';
  useEffect(() => {
    for (const cityId of unknown.split(',').filter(Boolean)) {
      dispatch(libraryApi.util.prefetch('city', { cityId, lang }, {}));
    }
  }, [dispatch, unknown, lang]);
  return known;
}
