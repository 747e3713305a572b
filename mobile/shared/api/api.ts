import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { failureCodeOf, type FailureCode } from './failure';
import { call, type Call } from './session';

const baseQuery: BaseQueryFn<Call, unknown, { code: FailureCode }> = (config) =>
  call(config).then(
    (data) => ({ data: data ?? null }),
    (error: unknown) => ({ error: { code: failureCodeOf(error) } }),
  );

/** Server data in memory. Each feature adds its own endpoints. */
export const api = createApi({
  baseQuery,
  endpoints: () => ({}),
  tagTypes: ['Stories', 'Duels', 'Plans'],
  keepUnusedDataFor: 600,
  refetchOnReconnect: true,
});
