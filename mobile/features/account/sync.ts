import { MAX_BATCH_EVENTS, type Account, type Preferences } from '@city-stories/contract';
import { getCalendars } from 'expo-localization';
import { failureCodeOf, type FailureCode } from '@/shared/api/failure';
import { call, hasSession } from '@/shared/api/session';
import type { AppStore, RootState } from '@/store';
import { eventsSent } from '../progress/progressSlice';
import { accountLoaded, favouriteSent, reportSent } from './accountSlice';

export function preferencesOf({ settings }: RootState): Preferences {
  const { language, interests, voiceId, notifyHour } = settings;
  return { language, interests, voiceId, notifyHour, timezone: getCalendars()[0]?.timeZone ?? 'UTC' };
}

/** Refusals that no retry can change. Dropping such a change keeps it from blocking the rest. */
const FINAL: FailureCode[] = ['invalid_request', 'city_not_found', 'chapter_not_found'];
const unlessFinal = (error: unknown) =>
  FINAL.includes(failureCodeOf(error)) ? undefined : Promise.reject(error);

async function sendChanges({ getState, dispatch }: AppStore): Promise<void> {
  const { progress, account } = getState();
  for (let first = 0; first < progress.outbox.length; first += MAX_BATCH_EVENTS) {
    const events = progress.outbox.slice(first, first + MAX_BATCH_EVENTS);
    await call({ method: 'POST', url: '/progress/batch', data: { events } });
    dispatch(eventsSent(events.map(({ eventId }) => eventId)));
  }
  for (const [cityId, isFavourite] of Object.entries(account.unsentFavourites)) {
    await call({ method: isFavourite ? 'PUT' : 'DELETE', url: `/me/favourites/${cityId}` }).catch(
      unlessFinal,
    );
    dispatch(favouriteSent({ cityId, isFavourite }));
  }
  for (const [chapterId, reason] of Object.entries(account.unsentReports)) {
    await call({ method: 'POST', url: `/chapters/${chapterId}/report`, data: { reason } }).catch(unlessFinal);
    dispatch(reportSent(chapterId));
  }
}

async function loadAccount({ getState, dispatch }: AppStore): Promise<void> {
  const { entitlement } = getState().account;
  const account =
    (await call<Account>({ method: 'PATCH', url: '/me', data: preferencesOf(getState()) }).catch(
      unlessFinal,
    )) ?? (await call<Account>({ url: '/me' }));
  // A purchase made while this reply was on its way is newer than the reply.
  const latest = getState().account.entitlement;
  dispatch(accountLoaded(latest === entitlement ? account : { ...account, entitlement: latest }));
}

/** Keeps the phone and the server in step, one task at a time. A failed sync leaves everything queued. */
export function createSync(store: AppStore) {
  let queue: Promise<unknown> = Promise.resolve();

  /** Runs a task with no sync under way. */
  function exclusively<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  }

  /** Requests that come before the task has begun share it. */
  function coalesced(task: () => Promise<void>) {
    let waiting: Promise<void> | undefined;
    return () =>
      (waiting ??= exclusively(async () => {
        waiting = undefined;
        if (store.getState().settings.isOnboarded || (await hasSession())) await task();
      }).catch(() => {}));
  }

  return {
    exclusively,
    push: coalesced(() => sendChanges(store)),
    /** Sends what is queued, then takes in the server's state. */
    exchange: coalesced(() => sendChanges(store).finally(() => loadAccount(store))),
  };
}

export type Sync = ReturnType<typeof createSync>;
