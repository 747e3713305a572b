import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Presets, SingleBar } from 'cli-progress';
import { OperatorError } from './errors';

/** A file of a Hugging Face repository, kept at `<modelDir>/<repo>/<path>`. */
export interface ModelFile {
  repo: string;
  path: string;
  bytes: number;
  /** `sha256:<hex>`, or `md5:<hex>` where the publisher lists nothing stronger. */
  digest: string;
}

type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export const modelPath = (modelDir: string, file: ModelFile) => join(modelDir, file.repo, file.path);

export const hasModelFile = (modelDir: string, file: ModelFile) => existsSync(modelPath(modelDir, file));

async function matchesDigest(file: ModelFile, chunks: Chunks): Promise<boolean> {
  const [algorithm = '', expected] = file.digest.split(':');
  const hash = createHash(algorithm);
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex') === expected;
}

const fileMatches = (file: ModelFile, path: string) =>
  matchesDigest(file, createReadStream(path, { highWaterMark: 1 << 20 }));

export const isIntact = async (modelDir: string, file: ModelFile) =>
  hasModelFile(modelDir, file) && fileMatches(file, modelPath(modelDir, file));

/** The verified contents of a model file. */
export async function readModelFile(modelDir: string, file: ModelFile): Promise<Buffer> {
  const contents = hasModelFile(modelDir, file) && (await readFile(modelPath(modelDir, file)));
  if (contents && (await matchesDigest(file, [contents]))) return contents;
  throw new OperatorError(
    `The model file ${file.repo}/${file.path} is ${contents ? 'damaged' : 'missing'}. Fetch the models again.`,
  );
}

/** Moves the file into place only once it is whole and matches its digest. */
export async function saveModelFile(modelDir: string, file: ModelFile, chunks: Chunks): Promise<void> {
  const path = modelPath(modelDir, file);
  const draft = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await pipeline(chunks, createWriteStream(draft, { flush: true }));
    if (!(await fileMatches(file, draft))) throw new Error('it does not match its checksum');
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

async function* withProgressBar(file: ModelFile, chunks: Chunks) {
  const bar = new SingleBar(
    { format: `{bar} {percentage}% of ${Math.ceil(file.bytes / 1e6)} MB  ${file.path}`, noTTYOutput: true },
    Presets.shades_classic,
  );
  bar.start(file.bytes, 0);
  try {
    for await (const chunk of chunks) {
      bar.increment(chunk.length);
      yield chunk;
    }
  } finally {
    bar.stop();
  }
}

/** Downloads the file unless an intact copy is there. `HF_ENDPOINT` names a mirror of the hub. */
export async function fetchModelFile(modelDir: string, file: ModelFile): Promise<void> {
  if (await isIntact(modelDir, file)) return;
  const url = `${process.env.HF_ENDPOINT ?? 'https://huggingface.co'}/${file.repo}/resolve/main/${file.path}`;
  try {
    const response = await fetch(url);
    if (!response.ok || !response.body) {
      await response.body?.cancel();
      throw new Error(`the hub answered ${response.status}`);
    }
    await saveModelFile(modelDir, file, withProgressBar(file, response.body));
  } catch (cause) {
    throw new OperatorError(`Could not fetch ${url}: ${(cause as Error).message}.`, { cause });
  }
}
