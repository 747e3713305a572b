import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const isSource = import.meta.url.endsWith('.ts');

/** The folder of package.json, from `server/src/core/` and from a bundle in `dist/` alike. */
export const PACKAGE_ROOT = fileURLToPath(new URL(isSource ? '../../../' : '../', import.meta.url));

/** Starts `server/src/workers/<name>.ts` in a process of its own. Messages may carry buffers. */
export function forkWorker(name: string, args: string[] = [], options: ForkOptions = {}): ChildProcess {
  const file = join(PACKAGE_ROOT, isSource ? `server/src/workers/${name}.ts` : `dist/${name}.js`);
  const loader = isSource
    ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href]
    : [];
  return fork(file, args, {
    serialization: 'advanced',
    ...options,
    execArgv: [...loader, ...(options.execArgv ?? [])],
  });
}
