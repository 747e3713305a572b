import { persistStore } from 'redux-persist';
import { createSync } from '@/features/account/sync';
import { localBilling } from '@/features/billing/billingService';
import { createDownloadQueue } from '@/features/downloads/downloadQueue';
import { Player } from '@/features/player/Player';
import { createPlayerWorld } from '@/features/player/playerWorld';
import { createAudioEngine } from '@/shared/platform/audioEngine';
import { createStore } from '@/store';

/** The long-lived parts of the app, once the phone's storage has been read. */
export async function createServices() {
  const store = createStore();
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  const downloads = createDownloadQueue(store);
  const world = createPlayerWorld(store, downloads);
  const player = new Player(createAudioEngine(), world);
  return { store, downloads, world, player, sync: createSync(store), billing: localBilling };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
