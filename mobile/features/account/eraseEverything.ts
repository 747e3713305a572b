import type { Services } from '@/services/createServices';
import { api } from '@/shared/api/api';
import { call, forgetSession } from '@/shared/api/session';
import { notifier } from '@/shared/platform/notifier';
import { dataErased } from '@/store/erase';
import { storedRestoreCode } from '../billing/billingService';

/** The server goes first: if it cannot be reached, nothing is deleted and the user can try again. */
export function eraseEverything({ store, sync, player, downloads }: Services): Promise<void> {
  return sync.exclusively(async () => {
    await call({ method: 'DELETE', url: '/me' });
    await forgetSession();
    player.close();
    const removals = store.getState().downloads.all.map(({ id }) => downloads.remove(id));
    store.dispatch(dataErased());
    store.dispatch(api.util.resetApiState());
    await Promise.all([...removals, notifier.cancel(), storedRestoreCode.forget()]);
  });
}
