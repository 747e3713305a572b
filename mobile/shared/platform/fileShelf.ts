import { Directory, File, Paths } from 'expo-file-system';
import { Failure } from '../api/failure';

export interface Transfer {
  url: string;
  bytes: number;
  sha256: string;
  signal: AbortSignal;
  onProgress(bytes: number): void;
}

// Found afresh each time, since iOS moves the app's folder on an update. Not the cache, which the system may wipe.
const shelf = () => new Directory(Paths.document, 'downloads');
const folderOf = (folder: string) => new Directory(shelf(), folder);
const fileOf = (folder: string, name: string) => new File(folderOf(folder), name);

/** A file gets its name only once it is whole. */
async function placeWhole(folder: string, name: string, fill: (part: File) => Promise<void>): Promise<void> {
  folderOf(folder).create({ intermediates: true, idempotent: true });
  try {
    await fill(fileOf(folder, `${name}.part`));
    await fileOf(folder, `${name}.part`).move(fileOf(folder, name), { overwrite: true });
  } finally {
    const leftover = fileOf(folder, `${name}.part`);
    if (leftover.exists) leftover.delete();
  }
}

/** Downloaded files, by folder and name. */
export const fileShelf = {
  async download(
    folder: string,
    name: string,
    { url, bytes, sha256, signal, onProgress }: Transfer,
  ): Promise<void> {
    if (Paths.availableDiskSpace < bytes) throw new Failure('phone_full');
    await placeWhole(folder, name, async (part) => {
      await File.downloadFileAsync(url, part, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      }).catch(() => Promise.reject(new Failure('download_damaged')));
      if (part.size !== bytes || (await part.digest('SHA-256')) !== sha256)
        throw new Failure('download_damaged');
    });
  },

  writeText: (folder: string, name: string, text: string) =>
    placeWhole(folder, name, (part) => part.write(text)),

  async readText(folder: string, name: string): Promise<string | undefined> {
    const file = fileOf(folder, name);
    return file.exists ? file.text() : undefined;
  },

  /** What the audio engine can play, if the file is still there. */
  async uriOf(folder: string, name: string): Promise<string | undefined> {
    const file = fileOf(folder, name);
    return file.exists ? file.uri : undefined;
  },

  async list(folder: string): Promise<string[]> {
    const directory = folderOf(folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  /** Without a name, the whole folder. */
  async remove(folder: string, name?: string): Promise<void> {
    const entry = name ? fileOf(folder, name) : folderOf(folder);
    if (entry.exists) entry.delete();
  },
};

export type FileShelf = typeof fileShelf;
