import type { shell as nativeShell } from './shell';

export const shell: typeof nativeShell = {
  keepForOffline() {
    // Browsers offer service workers over HTTPS and on localhost only.
    if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
  },
  declareLanguage(lang) {
    document.documentElement.lang = lang;
  },
};
