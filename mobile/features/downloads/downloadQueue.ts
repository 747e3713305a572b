import { failureCodeOf } from '@/shared/api/failure';
import { fileShelf } from '@/shared/platform/fileShelf';
import type { AppStore } from '@/store';
import { selectIsPro } from '../account/accountSlice';
import { downloadChanged, downloadRemoved, isUnderWay, type Download } from './downloadsSlice';
import { fetchCity } from './fetchCity';
import { isWholeOnShelf } from './manifest';

/** Long enough for a busy server to reach a render that waits behind live listeners. */
export const STALL_MS = 90_000;

/** Works through the queued downloads, one at a time, whenever the user is Pro and online. */
export function createDownloadQueue({ getState, dispatch }: AppStore) {
  let running: { id: string; cancel(): void; ended: Promise<void> } | undefined;
  const find = (id: string) => getState().downloads.all.find((download) => download.id === id);
  const change = (id: string, changes: Partial<Download>) => dispatch(downloadChanged({ id, ...changes }));

  async function run(download: Download, controller: AbortController): Promise<void> {
    const { id } = download;
    let reached = 0;
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    const restartStallTimer = () => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => controller.abort(), STALL_MS);
    };
    const report = (fraction: number) => {
      if (fraction <= reached) return;
      if (Math.floor(fraction * 100) > Math.floor(reached * 100)) change(id, { fraction });
      reached = fraction;
      restartStallTimer();
    };

    change(id, { state: 'downloading' });
    restartStallTimer();
    try {
      change(id, { ...(await fetchCity(download, controller.signal, report)), state: 'done' });
    } catch (error) {
      if (find(id)?.state !== 'downloading') return;
      change(id, {
        state: 'failed',
        failure: controller.signal.aborted ? 'download_stalled' : failureCodeOf(error),
      });
    } finally {
      clearTimeout(stallTimer);
    }
  }

  /** A download left as `downloading` by a closed app is picked up like a queued one. */
  function advance(): void {
    const state = getState();
    const next = state.downloads.all.find(isUnderWay);
    if (running || !next || !state.connection.isOnline || !selectIsPro(state)) return;
    const controller = new AbortController();
    const ended = Promise.resolve()
      .then(() => run(next, controller))
      .finally(() => {
        running = undefined;
        advance();
      });
    running = { id: next.id, cancel: () => controller.abort(), ended };
  }

  async function stop(id: string): Promise<void> {
    if (running?.id !== id) return;
    running.cancel();
    await running.ended;
  }

  async function remove(id: string): Promise<void> {
    dispatch(downloadRemoved(id));
    await stop(id);
    // It may have been asked for again while the old transfer wound down.
    if (!find(id)) await fileShelf.remove(id);
  }

  return {
    advance,
    remove,

    /** Cancelling an update keeps the edition that is already there. */
    async cancel(id: string): Promise<void> {
      if (!find(id)?.edition) return remove(id);
      change(id, { state: 'done' });
      await stop(id);
    },

    /** Takes "done" away from any download whose files have gone missing. */
    async verify(): Promise<void> {
      for (const { id, edition } of getState().downloads.all) {
        if (edition && !(await isWholeOnShelf(id).catch(() => false))) {
          change(id, { state: 'failed', failure: 'download_damaged', edition: undefined });
        }
      }
    },
  };
}

export type DownloadQueue = ReturnType<typeof createDownloadQueue>;
