import { LRUCache } from 'lru-cache';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const utcDate = (ms = Date.now()) => new Date(ms).toISOString().slice(0, 10);
export const shiftDate = (date: string, days: number) => utcDate(Date.parse(date) + days * DAY_MS);

// Swedish writes dates as YYYY-MM-DD. A formatter costs a hundred times more to make than to use.
const formatters = new LRUCache<string, Intl.DateTimeFormat>({
  max: 600,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('sv', { timeZone }),
});

export const todayIn = (timeZone: string) => formatters.memo(timeZone).format(Date.now());
