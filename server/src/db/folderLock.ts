import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
// Pinned to 1.5: version 1.6 crashes Node 20 on import.
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../core/errors';

export class FolderInUse extends OperatorError {}

/** The system holds this lock, so it ends with the process however that dies. Returns its release. */
export function lockFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = openSync(join(dataDir, 'database.lock'), 'a');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new FolderInUse(
    `Another City Stories process is using ${dataDir}. Stop it, choose another DATA_DIR, or share a PostgreSQL server through DATABASE_URL.`,
  );
}
