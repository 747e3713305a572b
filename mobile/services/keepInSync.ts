import NetInfo from '@react-native-community/netinfo';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { accountReplaced, entitlementGranted, selectIsPro } from '@/features/account/accountSlice';
import { preferencesOf } from '@/features/account/sync';
import { libraryApi } from '@/features/library/libraryApi';
import { api } from '@/shared/api/api';
import { onReach, send } from '@/shared/api/http';
import { ownSession } from '@/shared/api/session';
import { showAlert } from '@/shared/ui/alerts';
import type { RootState } from '@/store';
import { connectionChanged } from '@/store/connection';
import { watch } from '@/store/watch';
import type { Services } from './createServices';

/** How often listening places go up, and how often a lost server is tried again. */
const HEARTBEAT_MS = 20_000;

const lastEarning = ({ progress }: RootState) =>
  progress.outbox.filter(({ type }) => type !== 'position').at(-1);

/** Syncs at the start, on a change, on coming to the front and on reconnecting. Returns the ways to stop. */
export function keepInSync({ store, sync, downloads, billing, player }: Services): (() => void)[] {
  const isOnline = () => store.getState().connection.isOnline;
  const setOnline = (online: boolean) => online !== isOnline() && store.dispatch(connectionChanged(online));
  const probe = () => void send({ url: '/health' }).catch(() => {});
  const pushIfOnline = () => isOnline() && void sync.push();
  const exchange = () => void sync.exchange();

  onReach(setOnline);
  ownSession({
    profile() {
      const { language, interests, timezone } = preferencesOf(store.getState());
      return { language, interests, timezone };
    },
    onReplaced() {
      if (!store.getState().settings.isOnboarded) return;
      store.dispatch(accountReplaced());
      showAlert(t('account.replaced'));
      billing.restore().then(
        (entitlement) => store.dispatch(entitlementGranted(entitlement)),
        () => {},
      );
      exchange();
    },
  });

  // Its own reachability check would call a third party; our calls tell us what we need.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const heartbeat = setInterval(() => (isOnline() ? pushIfOnline() : probe()), HEARTBEAT_MS);
  const foreground = AppState.addEventListener('change', (state) =>
    state === 'active' ? exchange() : pushIfOnline(),
  );
  let playerStatus = player.getState().status;

  exchange();
  void downloads.verify().then(downloads.advance);
  return [
    () => clearInterval(heartbeat),
    () => foreground.remove(),
    NetInfo.addEventListener(({ isConnected }) =>
      isConnected === false ? setOnline(false) : isOnline() || probe(),
    ),
    player.subscribe(() => {
      const { status } = player.getState();
      if (status !== playerStatus && status === 'paused') pushIfOnline();
      if (status !== playerStatus && status === 'failed') probe();
      playerStatus = status;
    }),
    watch(store, isOnline, (online) => {
      if (!online) return;
      store.dispatch(api.internalActions.onOnline());
      exchange();
      downloads.advance();
    }),
    watch(store, selectIsPro, () => {
      // Which voices have URLs depends on the plan.
      store.dispatch(libraryApi.util.invalidateTags(['Stories']));
      exchange();
      downloads.advance();
    }),
    watch(store, (state) => state.downloads, downloads.advance),
    watch(store, (state) => JSON.stringify({ ...state.settings, rate: 0 }), exchange),
    watch(store, (state) => state.account.unsentFavourites, pushIfOnline),
    watch(store, (state) => state.account.unsentReports, pushIfOnline),
    watch(store, lastEarning, pushIfOnline),
  ];
}
