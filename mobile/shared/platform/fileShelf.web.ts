import axios from 'axios';
import { Failure } from '../api/failure';
import type { FileShelf } from './fileShelf';

const cacheName = (folder: string) => `downloads/${folder}`;
const find = (folder: string, name: string) => caches.match(`/${name}`, { cacheName: cacheName(folder) });

async function put(folder: string, name: string, body: Blob | string): Promise<void> {
  const cache = await caches.open(cacheName(folder));
  await cache.put(`/${name}`, new Response(body)).catch(() => Promise.reject(new Failure('phone_full')));
}

async function sha256Of(blob: Blob): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Audio files are named by their hash, so one object URL a name is enough. */
const objectUrls = new Map<string, string>();

export const fileShelf: FileShelf = {
  async download(folder, name, { url, bytes, sha256, signal, onProgress }) {
    const { data } = await axios
      .get<Blob>(url, {
        responseType: 'blob',
        signal,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      })
      .catch(() => Promise.reject(new Failure('download_damaged')));
    if (data.size !== bytes || (await sha256Of(data)) !== sha256) throw new Failure('download_damaged');
    await put(folder, name, data);
  },

  async writeText(folder, name, text) {
    await put(folder, name, text);
    // Asks the browser not to evict downloads when space runs low.
    void navigator.storage.persist();
  },

  readText: async (folder, name) => (await find(folder, name))?.text(),

  async uriOf(folder, name) {
    const file = await find(folder, name);
    if (!file) return undefined;
    if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(await file.blob()));
    return objectUrls.get(name);
  },

  async list(folder) {
    const requests = await (await caches.open(cacheName(folder))).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  async remove(folder, name) {
    if (name) await (await caches.open(cacheName(folder))).delete(`/${name}`);
    else await caches.delete(cacheName(folder));
  },
};
