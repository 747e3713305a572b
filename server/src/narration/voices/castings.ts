import type { Language } from '@city-stories/contract';
import { hasModelFile, type ModelFile } from '../../core/modelFiles';
import {
  KOKORO_MODEL,
  KOKORO_TOKENIZER,
  kokoroStyleFile,
  piperFiles,
  type KokoroStyle,
  type PiperModel,
} from './files';
import type { VoiceId } from './voices';

/** Who speaks for a voice in one language. `pace` is how long it takes over a text, against the usual. */
export type Casting = { pace: number } & (
  | { engine: 'piper'; model: PiperModel; speaker: number }
  | { engine: 'kokoro'; blend: [KokoroStyle, number][] }
);

const piper = (model: PiperModel, pace = 1, speaker = 0): Casting => ({
  engine: 'piper',
  model,
  speaker,
  pace,
});

const kokoro = (blend: Partial<Record<KokoroStyle, number>>, pace: number): Casting => ({
  engine: 'kokoro',
  blend: Object.entries(blend) as [KokoroStyle, number][],
  pace,
});

/** Best first: the first that can be had is used. */
export const CASTINGS: Record<Language, Record<VoiceId, Casting[]>> = {
  en: {
    standard: [piper('en_US-ljspeech-medium')],
    cinnamon: [kokoro({ af_heart: 1 }, 1)],
    harbour: [kokoro({ am_michael: 1 }, 1)],
    meadow: [kokoro({ bf_emma: 1 }, 1)],
    lantern: [kokoro({ am_fenrir: 1 }, 1)],
    velvet: [kokoro({ af_bella: 1 }, 1)],
  },
  es: {
    standard: [piper('es_ES-sharvard-medium', 1, 1), kokoro({ ef_dora: 1 }, 1)],
    cinnamon: [kokoro({ af_heart: 1 }, 1)],
    harbour: [kokoro({ em_alex: 1 }, 1)],
    meadow: [kokoro({ if_sara: 1 }, 1)],
    lantern: [kokoro({ im_nicola: 1 }, 1)],
    velvet: [kokoro({ af_bella: 1 }, 1)],
  },
  fr: {
    standard: [piper('fr_FR-siwis-medium'), kokoro({ ff_siwis: 1 }, 1)],
    cinnamon: [kokoro({ af_heart: 1 }, 1)],
    harbour: [kokoro({ em_alex: 1 }, 1)],
    meadow: [kokoro({ if_sara: 1 }, 1)],
    lantern: [kokoro({ im_nicola: 1 }, 1)],
    velvet: [kokoro({ af_bella: 1 }, 1)],
  },
  de: {
    standard: [piper('de_DE-thorsten-medium'), kokoro({ ef_dora: 1 }, 1)],
    cinnamon: [kokoro({ af_heart: 1 }, 1)],
    harbour: [kokoro({ em_alex: 1 }, 1)],
    meadow: [kokoro({ if_sara: 1 }, 1)],
    lantern: [kokoro({ im_nicola: 1 }, 1)],
    velvet: [kokoro({ af_bella: 1 }, 1)],
  },
  it: {
    standard: [piper('it_IT-paola-medium'), kokoro({ if_sara: 1 }, 1)],
    cinnamon: [kokoro({ af_heart: 1 }, 1)],
    harbour: [kokoro({ im_nicola: 1 }, 1)],
    meadow: [kokoro({ ef_dora: 1 }, 1)],
    lantern: [kokoro({ em_alex: 1 }, 1)],
    velvet: [kokoro({ af_bella: 1 }, 1)],
  },
};

export const filesOf = (casting: Casting): ModelFile[] =>
  casting.engine === 'piper'
    ? piperFiles(casting.model)
    : [KOKORO_MODEL, KOKORO_TOKENIZER, ...casting.blend.map(([style]) => kokoroStyleFile(style))];

export const nameOf = (casting: Casting) =>
  casting.engine === 'piper'
    ? `Piper ${casting.model}`
    : `Kokoro ${casting.blend.map(([style]) => style).join('+')}`;

export const installedCasting = (modelDir: string, choices: Casting[]) =>
  choices.find((casting) => filesOf(casting).every((file) => hasModelFile(modelDir, file)));
