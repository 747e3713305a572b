import { languageOf, trackUrlOf, type CityDetail, type Track } from '@city-stories/contract';
import { serverUrl } from '@/shared/api/address';
import { Failure, failureCodeOf } from '@/shared/api/failure';
import { call } from '@/shared/api/session';
import { fileShelf } from '@/shared/platform/fileShelf';
import { storiesOf } from '../library/selectors';
import type { Download } from './downloadsSlice';
import { audioFileOf, editionOf, MANIFEST_FILE, type Manifest, type WholeTrack } from './manifest';

const RENDER_POLL_MS = 750;
/** The share of a story's progress that stands for waiting on its render. */
const RENDER_SHARE = 0.8;

type Report = (fraction: number) => void;

/** A track has a hash only once the server has rendered all of it. */
async function awaitRender(audioUrl: string, signal: AbortSignal, report: Report): Promise<WholeTrack> {
  for (;;) {
    const track = await call<Track>({ url: trackUrlOf(audioUrl), account: 'never', signal }).catch(
      (error: unknown) => (failureCodeOf(error) === 'busy' ? undefined : Promise.reject(error)),
    );
    if (track?.sha256) return { ...track, sha256: track.sha256 };
    if (track) report(track.renderedSec / track.durationSec);
    await new Promise((resolve) => setTimeout(resolve, RENDER_POLL_MS));
  }
}

/** Brings a city onto the shelf, skipping the files that an earlier try or edition left there. */
export async function fetchCity({ id, city, lang, voiceId }: Download, signal: AbortSignal, report: Report) {
  const detail = await call<CityDetail>({ url: `/cities/${city.id}`, params: { lang }, signal });
  const stories = storiesOf(detail);
  const onShelf = await fileShelf.list(id);
  const manifest: Manifest = { version: 1, detail, tracks: {} };

  for (const [index, story] of stories.entries()) {
    const urls = story.audio[languageOf(story.body, lang)] ?? {};
    const url = urls[voiceId];
    if (!url) throw new Failure(Object.keys(urls).length ? 'pro_required' : 'voice_unavailable');

    const reportStory: Report = (fraction) => report((index + fraction) / stories.length);
    const track = await awaitRender(url, signal, (rendered) => reportStory(rendered * RENDER_SHARE));
    if (!onShelf.includes(audioFileOf(track))) {
      await fileShelf.download(id, audioFileOf(track), {
        url: serverUrl(url),
        bytes: track.bytes,
        sha256: track.sha256,
        signal,
        onProgress: (bytes) => reportStory(RENDER_SHARE + ((1 - RENDER_SHARE) * bytes) / track.bytes),
      });
    }
    manifest.tracks[story.id] = track;
    reportStory(1);
  }

  if (signal.aborted) throw new Failure('download_stalled');
  await fileShelf.writeText(id, MANIFEST_FILE, JSON.stringify(manifest));
  const tracks = Object.values(manifest.tracks);
  const kept = [MANIFEST_FILE, ...tracks.map(audioFileOf)];
  for (const name of onShelf) if (!kept.includes(name)) await fileShelf.remove(id, name);
  return { edition: editionOf(detail), bytes: tracks.reduce((sum, { bytes }) => sum + bytes, 0) };
}
