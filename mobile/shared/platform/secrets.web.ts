import type { secrets as nativeSecrets } from './secrets';

export const secrets: typeof nativeSecrets = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
