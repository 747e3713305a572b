import {
  coarsen,
  distanceM,
  type Landmark,
  type Language,
  type NearbyReply,
  type Point,
} from '@city-stories/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { api } from '@/shared/api/api';
import type { RootState } from '@/store';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUsableDownload } from '../downloads/downloadsSlice';
import { readManifest } from '../downloads/manifest';
import { unlockLandmark } from '../progress/earn';
import { useLanguage } from '../settings/useLanguage';
import { canUnlock, isInRange, sightingsFrom } from './unlocking';
import { useFix } from './useFix';

/** No landmark lies further than this from its city's centre, with a walk added. */
const CITY_REACH_M = 20_000;

type Area = Point & { lang: Language };

/** The landmarks that the phone holds itself: those of downloaded cities and of cities opened before. */
async function landmarksOnPhone(state: RootState, area: Area): Promise<Landmark[]> {
  const isNear = (city: Point) => distanceM(city, area) < CITY_REACH_M;
  const downloadIds = state.downloads.all
    .filter(({ city }) => isNear(city))
    .flatMap(({ city }) => selectUsableDownload(state, { cityId: city.id, lang: area.lang })?.id ?? []);
  const details = [
    ...(await Promise.all(downloadIds.map(readManifest))).flatMap((manifest) => manifest?.detail ?? []),
    ...state.saved.cities
      .filter(({ detail, lang }) => lang === area.lang && isNear(detail.city))
      .map(({ detail }) => detail),
  ];
  return [...new Map(details.flatMap(({ landmarks }) => landmarks).map((one) => [one.id, one])).values()];
}

// Neither is kept once the screen lets go: their keys hold the rounded position.
const nearbyApi = api.injectEndpoints({
  endpoints: (build) => ({
    nearby: build.query<NearbyReply, Area>({
      query: (data) => ({ method: 'POST', url: '/landmarks/nearby', data, account: 'never' }),
      keepUnusedDataFor: 0,
    }),
    nearbyOnPhone: build.query<Landmark[], Area>({
      queryFn: async (area, { getState }) => ({
        data: await landmarksOnPhone(getState() as RootState, area),
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export function useNearby() {
  const dispatch = useAppDispatch();
  const lang = useLanguage();
  const { fix, trouble, retry } = useFix();
  const area = fix ? { ...coarsen(fix), lang } : skipToken;
  const query = nearbyApi.useNearbyQuery(area);
  const onPhone = nearbyApi.useNearbyOnPhoneQuery(area).currentData;
  // While the next square loads, the last one's landmarks are still the ones around.
  const landmarks =
    query.currentData?.landmarks ??
    (onPhone?.length ? onPhone : query.isError ? undefined : query.data?.landmarks);
  const sightings = useMemo(() => fix && landmarks && sightingsFrom(fix, landmarks), [fix, landmarks]);

  useEffect(() => {
    if (!fix || !canUnlock(fix, Date.now())) return;
    for (const { landmark } of sightings?.filter(isInRange) ?? [])
      dispatch(unlockLandmark(landmark.storyChapterId));
  }, [dispatch, fix, sightings]);

  const unlocked = useAppSelector((state) => state.progress.ledger.unlocked);
  const isOpen = ({ storyChapterId }: Landmark) => storyChapterId in unlocked;
  const here = sightings?.find((sighting) => isInRange(sighting) && isOpen(sighting.landmark))?.landmark;
  return { fix, trouble, retry, query, sightings, here, isOpen };
}
