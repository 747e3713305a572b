import {
  languageOf,
  localize,
  scriptOf,
  STANDARD_VOICE,
  trackUrlOf,
  type CityDetail,
  type Language,
  type Story,
  type Track,
} from '@city-stories/contract';
import { serverUrl } from '@/shared/api/address';
import { Failure } from '@/shared/api/failure';
import { call } from '@/shared/api/session';
import { fileShelf } from '@/shared/platform/fileShelf';
import type { AppStore } from '@/store';
import { selectVoiceId } from '../account/accountSlice';
import type { DownloadQueue } from '../downloads/downloadQueue';
import { selectUsableDownload, type Download } from '../downloads/downloadsSlice';
import { audioFileOf, readManifest } from '../downloads/manifest';
import { libraryApi, type CityKey } from '../library/libraryApi';
import { chapterAfter, cityKeyOf, findChapter, selectLoneStory, selectSavedCity } from '../library/selectors';
import { finishChapter } from '../progress/earn';
import { placeSaved } from '../progress/progressSlice';
import type { PlayerWorld, Recording } from './types';

function describe(
  { city, chapter }: Story,
  wanted: Language,
  voiceId: string,
): Omit<Recording, 'uri' | 'trackUrl'> {
  const lang = languageOf(chapter.body, wanted);
  const title = localize(chapter.title, lang);
  return {
    chapterId: chapter.id,
    city,
    lang,
    voiceId,
    title,
    artist: localize(city.name, wanted),
    script: scriptOf(title, localize(chapter.body, lang), lang),
    estimatedSec: chapter.durationSec,
  };
}

function streamOf(story: Story | undefined, wanted: Language, voiceId: string): Recording | undefined {
  const url = story?.chapter.audio[languageOf(story.chapter.body, wanted)]?.[voiceId];
  return story && url
    ? { ...describe(story, wanted, voiceId), uri: serverUrl(url), trackUrl: trackUrlOf(url) }
    : undefined;
}

function storyIn(detail: CityDetail | undefined, chapterId: string): Story | undefined {
  const chapter = findChapter(detail, chapterId);
  return detail && chapter && { city: detail.city, chapter };
}

/** Connects the player to the store, the server and the downloads. */
export function createPlayerWorld({ getState, dispatch }: AppStore, downloads: DownloadQueue): PlayerWorld {
  const keyOf = (chapterId: string) => cityKeyOf(chapterId, getState().settings.language);

  async function fetchCity(key: CityKey, forceRefetch: boolean): Promise<CityDetail> {
    await dispatch(libraryApi.util.getRunningQueryThunk('city', key));
    return dispatch(libraryApi.endpoints.city.initiate(key, { subscribe: false, forceRefetch })).unwrap();
  }

  async function fromShelf(
    { id, lang, voiceId }: Download,
    chapterId: string,
  ): Promise<Recording | undefined> {
    const manifest = await readManifest(id);
    const [story, track] = [storyIn(manifest?.detail, chapterId), manifest?.tracks[chapterId]];
    const uri = track && (await fileShelf.uriOf(id, audioFileOf(track)));
    if (story && uri) return { ...describe(story, lang, voiceId), uri, track, trackUrl: '' };
    await downloads.verify();
    return undefined;
  }

  async function fromServer(chapterId: string, voiceId: string, afresh: boolean): Promise<Recording> {
    const key = keyOf(chapterId);
    const state = getState();
    // Standard URLs do not expire, so a saved one spares a round trip. Premium ones have to be from this run.
    const recent = libraryApi.endpoints.city.select(key)(state).data;
    const known =
      storyIn(recent, chapterId) ??
      (voiceId === STANDARD_VOICE || !state.connection.isOnline
        ? (storyIn(selectSavedCity(state, key), chapterId) ?? selectLoneStory(state, chapterId, key.lang))
        : undefined);
    const ready = afresh ? undefined : streamOf(known, key.lang, voiceId);
    if (ready) return ready;

    const story = storyIn(await fetchCity(key, afresh || Boolean(recent)), chapterId);
    const recording = streamOf(story, key.lang, voiceId) ?? streamOf(story, key.lang, STANDARD_VOICE);
    if (!recording) throw new Failure(story ? 'voice_unavailable' : 'chapter_not_found');
    return recording;
  }

  return {
    async findRecording(chapterId, afresh) {
      const state = getState();
      const voiceId = selectVoiceId(state);
      const download = selectUsableDownload(state, keyOf(chapterId));
      // With no network, a download in another voice is better than silence.
      const isPreferred = download && (download.voiceId === voiceId || !state.connection.isOnline || afresh);
      return (
        (isPreferred && (await fromShelf(download, chapterId))) || fromServer(chapterId, voiceId, afresh)
      );
    },

    fetchTrack: ({ trackUrl }) => call<Track>({ url: trackUrl, account: 'never' }),

    async chapterAfter(chapterId) {
      const key = keyOf(chapterId);
      const download = selectUsableDownload(getState(), key);
      const detail =
        selectSavedCity(getState(), key) ??
        (download && (await readManifest(download.id))?.detail) ??
        (await fetchCity(key, false).catch(() => undefined));
      return detail && chapterAfter(detail, chapterId, getState().account.hiddenChapterIds)?.id;
    },

    recall(chapterId) {
      const { ledger, heard } = getState().progress;
      return { place: ledger.places[chapterId], heard: heard[chapterId] ?? [] };
    },
    remember: (chapterId, place, heard) => void dispatch(placeSaved({ chapterId, place, heard })),
    finish: (chapterId) => dispatch(finishChapter(chapterId)),
  };
}

/** Asking for a stream's timings makes the server render it, so that it is there when play is tapped. */
export async function renderAhead(world: PlayerWorld, chapterId: string | undefined): Promise<void> {
  try {
    const recording = chapterId && (await world.findRecording(chapterId, false));
    if (recording && !recording.track) await world.fetchTrack(recording);
  } catch {
    // Only a head start: playing reports its own failures.
  }
}
