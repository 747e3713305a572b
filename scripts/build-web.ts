// Exports the web build to dist/web, with a service worker for offline starts and precompressed copies.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const OUTPUT = resolve('dist/web');
const APP_PATHS =
  /^\/($|\?|(explore|nearby|passport|settings|downloads|about|pro|challenges)\b|(city|story|medal|duel)\/)/;

execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT], {
  cwd: 'mobile',
  stdio: 'inherit',
  // The web build talks to the server that serves it.
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
});

await generateSW({
  swDest: join(OUTPUT, 'sw.js'),
  globDirectory: OUTPUT,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  globIgnores: [],
  // Hashed files come from the browser's own cache rather than the network.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
  maximumFileSizeToCacheInBytes: 8_000_000,
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [APP_PATHS],
  inlineWorkboxRuntime: true,
  skipWaiting: true,
  clientsClaim: true,
  sourcemap: false,
});

const files = (await readdir(OUTPUT, { recursive: true })).filter((file) => /\.(js|css|ttf)$/.test(file));
await Promise.all(
  files.map(async (file) => {
    const bytes = await readFile(join(OUTPUT, file));
    await writeFile(join(OUTPUT, `${file}.br`), await promisify(brotliCompress)(bytes));
    await writeFile(join(OUTPUT, `${file}.gz`), await promisify(gzip)(bytes));
  }),
);
