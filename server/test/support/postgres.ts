import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const NOBODY = 65_534;

/** Debian keeps the server's programs off the PATH. */
function programOf(name: string): string {
  const version = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().at(-1) : undefined;
  return version ? join(DEBIAN_VERSIONS, version, 'bin', name) : name;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL server of its own, on loopback. It refuses to run as root. */
export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'city-stories-postgres-'));
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (name: string, ...args: string[]) =>
    execFileSync(programOf(name), args, { cwd: folder, ...user });
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder}`;
  const start = () => run('pg_ctl', 'start', '-D', 'data', '-l', 'log', '-o', options);
  const stop = () => run('pg_ctl', 'stop', '-D', 'data', '-m', 'immediate');

  run('initdb', '-D', 'data', '-U', 'tester', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    start,
    stop,
    /** Returns its DATABASE_URL. */
    createDatabase(name: string) {
      run('createdb', '-h', '127.0.0.1', '-p', String(port), '-U', 'tester', name);
      return `postgres://tester@127.0.0.1:${port}/${name}`;
    },
    remove() {
      if (existsSync(join(folder, 'data/postmaster.pid'))) stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
