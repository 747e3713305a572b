import {
  MAX_PAGE_SIZE,
  type City,
  type CityDetail,
  type CityList,
  type DailyStory,
  type Interest,
  type Language,
  type Story,
  type VoiceList,
} from '@city-stories/contract';
import { api } from '@/shared/api/api';
import type { Call } from '@/shared/api/session';

export interface CityKey {
  cityId: string;
  lang: Language;
}

/** Reading never waits for an account to be made. */
const read = (url: string, params: object): Call => ({ url, params, account: 'optional' });

export const libraryApi = api.injectEndpoints({
  endpoints: (build) => ({
    catalogue: build.query<City[], void>({
      async queryFn(_arg, _api, _options, baseQuery) {
        const page = (offset: number) => baseQuery(read('/cities', { limit: MAX_PAGE_SIZE, offset }));
        const first = await page(0);
        if (first.error) return first;
        const laterPages = Math.ceil((first.data as CityList).total / MAX_PAGE_SIZE) - 1;
        const rest = await Promise.all(
          Array.from({ length: laterPages }, (_, n) => page((n + 1) * MAX_PAGE_SIZE)),
        );
        const error = rest.find((reply) => reply.error)?.error;
        return error
          ? { error }
          : { data: [first, ...rest].flatMap(({ data }) => (data as CityList).cities) };
      },
    }),
    search: build.query<CityList, string>({
      query: (q) => read('/cities', { q, limit: 40 }),
      keepUnusedDataFor: 30,
    }),
    city: build.query<CityDetail, CityKey>({
      query: ({ cityId, lang }) => read(`/cities/${encodeURIComponent(cityId)}`, { lang }),
      providesTags: ['Stories'],
    }),
    daily: build.query<DailyStory, { date: string; lang: Language }>({
      query: (params) => read('/daily', params),
    }),
    firstStory: build.mutation<Story, { interests: Interest[]; lang: Language }>({
      query: ({ interests, lang }) => read('/stories/first', { interests: interests.join(), lang }),
    }),
    voices: build.query<VoiceList, Language>({ query: (lang) => read('/voices', { lang }) }),
  }),
});
