import { AUDIO_BYTES_PER_SEC, type CityDetail, type Track } from '@city-stories/contract';
import { fileShelf } from '@/shared/platform/fileShelf';
import { storiesOf } from '../library/selectors';

export const MANIFEST_FILE = 'manifest.json';

export type WholeTrack = Track & { sha256: string };

/** The text and timings of a download, kept beside its audio. It holds no paths, so the folder can move. */
export interface Manifest {
  version: 1;
  detail: CityDetail;
  tracks: Record<string, WholeTrack>;
}

export const audioFileOf = ({ sha256 }: WholeTrack) => `${sha256}.mp3`;

/** Differs when a story was changed, added or removed. */
export const editionOf = (detail: CityDetail) =>
  storiesOf(detail)
    .map(({ revision }) => revision)
    .join();

export const estimateBytes = (detail: CityDetail) =>
  storiesOf(detail).reduce((sum, { durationSec }) => sum + durationSec * AUDIO_BYTES_PER_SEC, 0);

export async function readManifest(downloadId: string): Promise<Manifest | undefined> {
  const text = await fileShelf.readText(downloadId, MANIFEST_FILE);
  return text ? (JSON.parse(text) as Manifest) : undefined;
}

export async function isWholeOnShelf(downloadId: string): Promise<boolean> {
  const [manifest, files] = await Promise.all([readManifest(downloadId), fileShelf.list(downloadId)]);
  return (
    manifest !== undefined &&
    Object.values(manifest.tracks).every((track) => files.includes(audioFileOf(track)))
  );
}
