// An in-memory stand-in for the parts of expo-file-system that the app uses.
import { createHash } from 'node:crypto';

export const sha256Of = (text) => createHash('sha256').update(text).digest('hex');
export const disk = new Map<string, string>();
export const Paths = { document: '', availableDiskSpace: 0 };

export class Directory {
  uri: string;
  constructor(parent, name) {
    this.uri = `${parent.uri ?? parent}/${name}`;
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    const inside = [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return inside.map((uri) => new File(this, uri.slice(this.uri.length + 1)));
  }
  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export class File {
  static downloadFileAsync = jest.fn();
  uri: string;
  name: string;
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
    this.name = name;
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return Buffer.byteLength(disk.get(this.uri));
  }
  digest = async () => sha256Of(disk.get(this.uri));
  text = async () => disk.get(this.uri);
  write = async (text) => void disk.set(this.uri, text);
  delete = () => void disk.delete(this.uri);
  async move(target) {
    disk.set(target.uri, disk.get(this.uri));
    this.delete();
  }
}

export function resetDisk() {
  disk.clear();
  Object.assign(Paths, { document: 'file:///first', availableDiskSpace: 1e9 });
  File.downloadFileAsync.mockReset();
}
