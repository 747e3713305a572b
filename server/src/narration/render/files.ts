import { randomUUID } from 'node:crypto';
import { link, readFile, rm, writeFile } from 'node:fs/promises';

export const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code;

/** Files vanish under us as a matter of course: another server finishes a render, or sweeps the folder. */
export async function unlessMissing<Value>(operation: Promise<Value>): Promise<Value | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (codeOf(error) === 'ENOENT') return undefined;
    throw error;
  }
}

/** Creates a file whole or not at all, and never replaces one. Resolves with what the file then holds. */
export async function writeOnce(path: string, contents: Uint8Array): Promise<Uint8Array> {
  const draft = `${path}.${randomUUID()}.tmp`;
  try {
    await writeFile(draft, contents, { flush: true });
    await link(draft, path);
    return contents;
  } catch (error) {
    if (codeOf(error) === 'EEXIST') return await readFile(path);
    throw error;
  } finally {
    await rm(draft, { force: true });
  }
}
