// Bundles the command and its workers into dist/. The contract is inlined; npm dependencies stay outside.
import { readdirSync, rmSync } from 'node:fs';
import { parse } from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '../package.json';

const WORKERS = 'server/src/workers';

const { metafile } = await build({
  entryPoints: [
    { in: 'server/src/cli.ts', out: 'cli' },
    ...readdirSync(WORKERS).map((file) => ({ in: `${WORKERS}/${file}`, out: parse(file).name })),
  ],
  outdir: 'dist',
  bundle: true,
  // Chunks stay beside cli.js, because core/paths.ts finds the package from where it lies.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  metafile: true,
  logLevel: 'warning',
});

for (const file of readdirSync('dist')) {
  if (file.endsWith('.js') && !(`dist/${file}` in metafile.outputs)) rmSync(`dist/${file}`);
}
