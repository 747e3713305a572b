// Real servers on temporary folders. It imports no test runner, so Vitest, Playwright and the benches can all use it.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export type Env = Record<string, string | undefined>;

export const ROOT = fileURLToPath(new URL('../../../', import.meta.url));
export const FROM_SOURCE = [process.execPath, '--import', 'tsx', join(ROOT, 'server/src/cli.ts')];
export const EDITOR_SECRET = 'a-secret-for-tests-only';
// prettier-ignore
export const FIRST_TWELVE = [
  'lisbon', 'rome', 'paris', 'berlin', 'barcelona', 'london', 'istanbul', 'marrakesh', 'kyoto', 'new-york',
  'mexico-city', 'cape-town',
];

/** A temporary folder with a copy of some cities, and the settings of a quiet server in it. */
export function makeSite({ cities = FIRST_TWELVE, voices = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'city-stories-'));
  for (const id of cities) {
    cpSync(join(ROOT, 'content/cities', id), join(folder, 'content/cities', id), { recursive: true });
  }
  const env: Env = {
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: '',
    AUDIO_DIR: '',
    DATA_DIR: join(folder, 'data'),
    CONTENT_DIR: join(folder, 'content'),
    FETCH_MODELS: voices ? 'on' : 'off',
    ...(!voices && { MODEL_DIR: join(folder, 'models') }),
    RENDER_AHEAD: 'off',
    EDITOR_SECRET,
  };
  return { folder, env, remove: () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }) };
}

/** Runs a `city-stories` command to its end. */
export function runCommand(args: string[], env: Env = {}, [program, ...first] = FROM_SOURCE) {
  return new Promise<{ code: number; output: string }>((resolve) =>
    execFile(
      program!,
      [...first, ...args],
      { cwd: ROOT, env: { ...process.env, ...env } },
      (error, out, err) => resolve({ code: error ? Number(error.code ?? 1) : 0, output: out + err }),
    ),
  );
}

/** Starts `city-stories serve` in a process of its own, and waits until it listens. */
export async function spawnServer(env: Env, [program, ...first] = FROM_SOURCE) {
  const child = spawn(program!, [...first, 'serve'], { cwd: ROOT, env: { ...process.env, ...env } });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const hear = (chunk: Buffer) => {
      output += chunk;
      const printed = /is at (http\S+)\n/.exec(output)?.[1];
      if (printed) resolve(printed);
    };
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    child.once('close', (code) => reject(new Error(`The server ended (${code}):\n${output}`)));
  });
  return {
    url,
    pid: child.pid!,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

/** A server on a new site, in one call. `stop` also deletes its folder. */
export async function startTestServer(env: Env = {}, options?: Parameters<typeof makeSite>[0]) {
  const site = makeSite(options);
  const server = await spawnServer({ ...site.env, ...env });
  return { ...server, site, stop: () => server.stop().finally(site.remove) };
}
