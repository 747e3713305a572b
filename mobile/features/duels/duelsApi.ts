import type { DuelHistory, DuelReply, EntryRequest, StoreLinks } from '@city-stories/contract';
import { api } from '@/shared/api/api';

export const duelsApi = api.injectEndpoints({
  endpoints: (build) => ({
    duels: build.query<DuelHistory, void>({ query: () => ({ url: '/duels' }), providesTags: ['Duels'] }),
    duel: build.query<DuelReply, string>({
      query: (code) => ({ url: `/duels/${encodeURIComponent(code)}` }),
      providesTags: ['Duels'],
    }),
    createDuel: build.mutation<DuelReply, string>({
      query: (cityId) => ({ method: 'POST', url: '/duels', data: { cityId } }),
      invalidatesTags: ['Duels'],
    }),
    enterDuel: build.mutation<DuelReply, EntryRequest & { code: string }>({
      query: ({ code, ...data }) => ({ method: 'POST', url: `/duels/${code}/entries`, data }),
      invalidatesTags: ['Duels'],
    }),
    storeLinks: build.query<StoreLinks, void>({ query: () => ({ url: '/store-links', account: 'never' }) }),
  }),
});
