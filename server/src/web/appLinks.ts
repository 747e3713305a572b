import { storeLinks } from '@city-stories/contract/schemas';
import type { Settings } from '../core/settings';
import { answers, type Api } from '../http/api';

const BUNDLE_ID = 'travel.citystories.app';
const LINKED_PATHS = ['/duel/*', '/city/*', '/story/*'];

/** What lets a shared link open the installed app, or lead to a store. */
export function appLinkRoutes(api: Api, settings: Settings): void {
  const { APP_STORE_URL, PLAY_STORE_URL, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = settings;
  const hidden = { schema: { hide: true } };

  api.get(
    '/store-links',
    { schema: { summary: "Find the app's store pages", response: answers(storeLinks) } },
    () => ({
      appStore: APP_STORE_URL ?? null,
      playStore: PLAY_STORE_URL ?? null,
    }),
  );

  if (APPLE_TEAM_ID) {
    const components = LINKED_PATHS.map((path) => ({ '/': path }));
    api.get('/.well-known/apple-app-site-association', hidden, () => ({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${BUNDLE_ID}`], components }] },
    }));
  }

  if (ANDROID_CERT_SHA256) {
    api.get('/.well-known/assetlinks.json', hidden, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: BUNDLE_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
}
