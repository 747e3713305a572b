import { useEffect, useState } from 'react';
import { failureCodeOf } from '@/shared/api/failure';
import { useAppSelector } from '@/store/hooks';
import { selectUsableDownload } from '../downloads/downloadsSlice';
import { useManifest } from '../downloads/useManifest';
import { useLanguage } from '../settings/useLanguage';
import { libraryApi } from './libraryApi';
import { selectSavedCity } from './selectors';

const WRITING_POLL_MS = 1500;

/** A city at once from what the phone has, then as the server has it now. */
export function useCityDetail(cityId: string) {
  const key = { cityId, lang: useLanguage() };
  const [isBeingWritten, setBeingWritten] = useState(false);
  const query = libraryApi.useCityQuery(key, {
    refetchOnMountOrArgChange: 60,
    pollingInterval: isBeingWritten ? WRITING_POLL_MS : 0,
  });
  useEffect(() => setBeingWritten(Boolean(query.currentData?.writing)), [query.currentData]);

  const saved = useAppSelector((state) => selectSavedCity(state, key));
  const downloaded = useManifest(useAppSelector((state) => selectUsableDownload(state, key)));
  const isWithdrawn = failureCodeOf(query.error) === 'city_not_found';
  const detail = query.currentData ?? (isWithdrawn ? undefined : saved) ?? downloaded?.detail;
  return { detail, query };
}
