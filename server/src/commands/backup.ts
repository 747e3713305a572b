import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { checkDump, loadDump, saveFile, writeDump } from '../backup/dump';
import { timestampForName } from '../backup/snapshots';
import { OperatorError } from '../core/errors';
import { createLog } from '../core/log';
import { readSettings, type Settings } from '../core/settings';
import { openEngine } from '../db/database';
import { databaseDirOf } from '../db/embedded';
import type { Engine } from '../db/engine';
import { FolderInUse, lockFolder } from '../db/folderLock';
import { askServer } from './askServer';

async function withEngine(settings: Settings, work: (engine: Engine) => Promise<void>): Promise<void> {
  const engine = await openEngine(settings, createLog(settings.LOG_LEVEL));
  await work(engine).finally(() => engine.close());
}

export async function backUp(file: string): Promise<void> {
  const settings = readSettings();
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  if (!settings.DATABASE_URL && !existsSync(databaseDirOf(settings.DATA_DIR))) {
    throw new OperatorError(`There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL.`);
  }
  try {
    await withEngine(settings, ({ db }) => writeDump(db, file));
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    const { body } = await askServer('POST', '/editor/backup');
    await saveFile(file, (out) => pipeline(body!, out));
  }
  console.log(`Saved ${file}`);
}

/** Builds the new database aside, and keeps the one that it replaces. */
async function replaceEmbedded(settings: Settings, load: (engine: Engine) => Promise<void>): Promise<void> {
  const unlock = lockFolder(settings.DATA_DIR);
  const draftDir = join(settings.DATA_DIR, 'restoring');
  const folder = databaseDirOf(settings.DATA_DIR);
  try {
    rmSync(draftDir, { recursive: true, force: true });
    await withEngine({ ...settings, DATA_DIR: draftDir }, load);
    if (existsSync(folder)) {
      const kept = `${folder}.replaced-${timestampForName()}`;
      renameSync(folder, kept);
      console.log(`The replaced database is kept in ${kept}`);
    }
    renameSync(databaseDirOf(draftDir), folder);
  } finally {
    rmSync(draftDir, { recursive: true, force: true });
    unlock();
  }
}

export async function restore(file: string): Promise<void> {
  const settings = readSettings();
  const header = await checkDump(file);
  const open = settings.DATABASE_URL ? withEngine : replaceEmbedded;
  await open(settings, (engine) => loadDump(engine, file, header));
  console.log(`Restored ${file}`);
}
