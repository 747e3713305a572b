import { availableParallelism } from 'node:os';
import { LANGUAGES, STANDARD_VOICE, type Language } from '@city-stories/contract';
import { OperatorError, Refusal } from '../core/errors';
import { createSigner, premiumExpiry, type Grant } from './http/signedUrls';
import { keyOf, planOf, type Recipe } from './render/plan';
import { RenderQueue, type Demand } from './render/queue';
import type { Render } from './render/render';
import { Shelf, type WholeAudio } from './render/shelf';
import type { Narration, NarrationOptions } from './types';
import { CASTINGS, installedCasting, nameOf, type Casting } from './voices/castings';
import { previewText, VOICE_IDS, type VoiceId } from './voices/voices';

type Cast = Record<Language, Map<string, Casting>>;

/** The engine gains little past four threads, and on larger machines leaves a core to the API. */
function defaultThreads() {
  const cores = availableParallelism();
  return cores <= 2 ? cores : Math.min(4, cores - 1);
}

function installedCast(modelDir: string): Cast {
  const castOf = (lang: Language) =>
    VOICE_IDS.flatMap((id) => {
      const casting = installedCasting(modelDir, CASTINGS[lang][id]);
      return casting ? [[id, casting] as const] : [];
    });
  return Object.fromEntries(LANGUAGES.map((lang) => [lang, new Map(castOf(lang))])) as Cast;
}

/** One short phrase for each model. Planning them also loads each language's dictionary. */
async function warmUpPhrases(cast: Cast) {
  const byModel = new Map<string, Recipe>();
  for (const lang of LANGUAGES) {
    for (const casting of cast[lang].values()) {
      const recipe = { text: previewText(lang), lang, casting };
      const model = casting.engine === 'piper' ? casting.model : casting.engine;
      if (!byModel.has(model)) byModel.set(model, recipe);
      await planOf(recipe);
    }
  }
  return Promise.all([...byModel.values()].map(async (recipe) => (await planOf(recipe)).phrases[0]!));
}

/** Turns chapters into signed URLs, and signed URLs into audio. */
export class Narrator {
  readonly signer: ReturnType<typeof createSigner>;

  private constructor(
    private readonly options: NarrationOptions,
    private readonly cast: Cast,
    private readonly shelf: Shelf,
    private readonly queue: RenderQueue,
  ) {
    this.signer = createSigner(options.secret);
  }

  static async start(options: NarrationOptions): Promise<Narrator> {
    const { modelDir, log, threads = defaultThreads() } = options;
    const cast = installedCast(modelDir);
    for (const lang of LANGUAGES) {
      const standard = cast[lang].get(STANDARD_VOICE);
      if (standard) log.info({ lang, voices: cast[lang].size }, `The standard voice is ${nameOf(standard)}`);
      else log.warn({ lang }, `No voice model in ${modelDir}: stories can be read but not heard`);
    }
    const shelf = new Shelf(options.audioDir, options.maxAudioBytes);
    const queue = new RenderQueue(shelf, { modelDir, threads }, await warmUpPhrases(cast), log);
    void queue.sweep();
    return new Narrator(options, cast, shelf, queue);
  }

  voicesOf(lang: Language): VoiceId[] {
    return VOICE_IDS.filter((id) => this.cast[lang].has(id));
  }

  previewUrl(lang: Language, voice: VoiceId): string {
    const key = keyOf({ text: previewText(lang), lang, casting: this.cast[lang].get(voice)! });
    return this.signer.urlOf({ key, chapter: '', lang, voice, expires: 0 });
  }

  audioUrls: Narration['audioUrls'] = (chapter, lang, text, isPro) => {
    const urls: Record<string, string> = {};
    for (const [voice, casting] of this.cast[lang]) {
      const isFree = voice === STANDARD_VOICE;
      if (!isFree && !isPro) continue;
      const key = keyOf({ text, lang, casting });
      urls[voice] = this.signer.urlOf({ key, chapter, lang, voice, expires: isFree ? 0 : premiumExpiry() });
    }
    return urls;
  };

  /** The audio of a verified URL, whole or on its way. */
  async open({ key, chapter, lang, voice }: Grant, demand: Demand): Promise<WholeAudio | Render> {
    const text = chapter ? await this.options.findText(chapter, lang) : previewText(lang);
    if (!text) throw new Refusal('chapter_not_found', 'This chapter is not available.');
    const whole = await this.shelf.find(key);
    if (whole) return whole;
    const casting = this.cast[lang].get(voice);
    if (!casting) throw new Refusal('voice_unavailable', 'This voice is not installed on the server.');
    const recipe = { text, lang, casting };
    if (keyOf(recipe) !== key) {
      // Whoever is listening to the earlier text may finish.
      const earlier = this.queue.find(key);
      if (earlier) return earlier;
      throw new Refusal('not_found', 'This chapter has changed. Load it again.');
    }
    const { render } = await this.queue.request(key, recipe, demand);
    if (render.outcome instanceof Refusal) throw render.outcome;
    return render.outcome ?? render;
  }

  renderAhead: Narration['renderAhead'] = (chapterId, lang) => {
    // The queue logs failures, and a full queue simply drops this.
    this.renderInBackground(chapterId, lang, STANDARD_VOICE).catch(() => {});
  };

  renderAll: Narration['renderAll'] = async (items, { voiceIds = [STANDARD_VOICE], onProgress }) => {
    const total = items.length * voiceIds.length;
    let [done, bytes] = [0, 0];
    onProgress(done, total);
    for (const { chapterId, lang } of items) {
      for (const voice of voiceIds) {
        bytes += (await this.renderInBackground(chapterId, lang, voice))?.track.bytes ?? 0;
        if (bytes > this.shelf.usableBytes) {
          throw new OperatorError(
            `The cap on rendered audio is full after ${done} of ${total} files. Raise AUDIO_CAP_MB.`,
          );
        }
        onProgress(++done, total);
      }
    }
  };

  close = () => this.queue.close();

  private async renderInBackground(chapterId: string, lang: Language, voice: string) {
    const casting = this.cast[lang].get(voice);
    if (!casting)
      throw new Refusal('voice_unavailable', `The voice "${voice}" is not installed for "${lang}".`);
    const text = await this.options.findText(chapterId, lang);
    if (!text) return undefined;
    const recipe = { text, lang, casting };
    const key = keyOf(recipe);
    const outcome =
      (await this.shelf.find(key)) ?? (await (await this.queue.request(key, recipe, 'background')).finished);
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }
}
