import type { GenerateRequest } from '@city-stories/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useServices } from '@/services/context';
import { failureCodeOf, type FailureCode } from '@/shared/api/failure';
import { libraryApi } from '../library/libraryApi';
import { generationApi } from './generationApi';

const POLL_MS = 1000;
const PATIENCE_MS = 30_000;

/** Asks for a city and follows its job. Asking again joins the same job, at no cost. */
export function useGeneration(request: GenerateRequest) {
  const { sync } = useServices();
  const [attempt, setAttempt] = useState(0);
  const [slowAttempt, setSlowAttempt] = useState<number>();
  const [generate, asked] = generationApi.useGenerateMutation();

  useEffect(() => {
    void generate(request);
    const timer = setTimeout(() => setSlowAttempt(attempt), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [generate, request, attempt]);

  const cityId = asked.data?.city.id;
  const job = libraryApi.useCityQuery(cityId ? { cityId, lang: request.lang } : skipToken, {
    pollingInterval: POLL_MS,
    refetchOnMountOrArgChange: true,
  });
  // What was cached before this attempt may tell of an earlier failure.
  const detail = (job.fulfilledTimeStamp ?? 0) >= (asked.startedTimeStamp ?? 0) ? job.currentData : undefined;

  let failure: FailureCode | undefined;
  if (asked.error) failure = failureCodeOf(asked.error);
  else if (detail?.city.status === 'failed') failure = 'generation_failed';
  else if (slowAttempt === attempt) failure = 'generation_slow';

  // Both asking and failing change the quota.
  useEffect(() => void sync.exchange(), [sync, cityId, failure]);

  return {
    openCityId: detail?.chapters.length ? cityId : undefined,
    writing: detail?.writing,
    failure,
    retry: () => setAttempt(attempt + 1),
  };
}
