import type { GenerateReply, GenerateRequest, Language, PlaceList } from '@city-stories/contract';
import { api } from '@/shared/api/api';

export const generationApi = api.injectEndpoints({
  endpoints: (build) => ({
    places: build.query<PlaceList, { q: string; lang: Language }>({
      query: (params) => ({ url: '/places', params, account: 'optional' }),
      keepUnusedDataFor: 30,
    }),
    generate: build.mutation<GenerateReply, GenerateRequest>({
      query: (data) => ({ method: 'POST', url: '/cities/generate', data }),
    }),
  }),
});
