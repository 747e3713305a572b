import type { City } from '@city-stories/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useAppSelector } from '@/store/hooks';
import { libraryApi } from '../library/libraryApi';
import { useCatalogue } from '../library/useCatalogue';
import { useLanguage } from '../settings/useLanguage';
import { generationApi } from './generationApi';

const TYPING_PAUSE_MS = 150;

const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** With no server, the saved catalogue can still be narrowed by name or country. */
const narrow = (cities: City[], term: string) =>
  cities.filter(({ name, countryName }) =>
    plain([...Object.values(name), ...Object.values(countryName)].join('|')).includes(plain(term)),
  );

export function useSearch() {
  const lang = useLanguage();
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const [typed, setTyped] = useState('');
  const [term, setTerm] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setTerm(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const catalogue = useCatalogue();
  const isAsking = isOnline && term !== '';
  const search = libraryApi.useSearchQuery(isAsking ? term : skipToken);
  const gazetteer = generationApi.usePlacesQuery(isAsking ? { q: term, lang } : skipToken);

  const found = search.isError ? undefined : search.data?.cities;
  const saved = catalogue.cities.length ? catalogue.cities : undefined;
  return {
    typed,
    setTyped,
    term,
    /** Undefined until there is an answer. */
    cities: isAsking ? found : saved && term ? narrow(saved, term) : saved,
    query: isAsking ? search : catalogue.query,
    /** Undefined where generating is not on offer. */
    places: isAsking && !gazetteer.isFetching ? (gazetteer.currentData?.places ?? []) : undefined,
  };
}
