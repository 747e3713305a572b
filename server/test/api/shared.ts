import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { startInProcess } from '../support/inProcess';
import { makeSite } from '../support/server';

/** One server for a whole file. The returned object is filled before the first test. */
export function useServer(env = {}, site = makeSite()) {
  const server = {} as Awaited<ReturnType<typeof startInProcess>>;
  beforeAll(async () => void Object.assign(server, await startInProcess({ ...site.env, ...env })));
  afterEach(() => void vi.useRealTimers());
  afterAll(() => server.close().finally(site.remove));
  return server;
}

/** Until the end of the test. */
export const skipDays = (days) => vi.setSystemTime(Date.now() + days * 86_400_000);
