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

const piper = (model: PiperModel, pace: number, speaker = 0): Casting => ({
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
    standard: [piper('en_US-ljspeech-medium', 0.97)],
    cinnamon: [kokoro({ af_heart: 1 }, 0.96)],
    harbour: [kokoro({ am_michael: 1 }, 1.08)],
    meadow: [kokoro({ bf_emma: 1 }, 0.97)],
    lantern: [kokoro({ am_fenrir: 1 }, 0.98)],
    velvet: [kokoro({ af_bella: 1 }, 1.03)],
  },
  es: {
    standard: [piper('es_ES-sharvard-medium', 1.05, 1), kokoro({ ef_dora: 1 }, 0.96)],
    cinnamon: [kokoro({ af_heart: 0.6, ef_dora: 0.4 }, 1.03)],
    harbour: [kokoro({ em_alex: 1 }, 0.96)],
    meadow: [kokoro({ if_sara: 0.7, ef_dora: 0.3 }, 0.99)],
    lantern: [kokoro({ im_nicola: 0.7, em_alex: 0.3 }, 1.03)],
    velvet: [kokoro({ ff_siwis: 0.65, ef_dora: 0.35 }, 1.03)],
  },
  fr: {
    standard: [piper('fr_FR-siwis-medium', 1), kokoro({ ff_siwis: 1 }, 1.0)],
    cinnamon: [kokoro({ af_heart: 0.6, ff_siwis: 0.4 }, 1.02)],
    harbour: [kokoro({ am_michael: 0.65, ff_siwis: 0.35 }, 1.08)],
    meadow: [kokoro({ if_sara: 0.65, ff_siwis: 0.35 }, 0.96)],
    lantern: [kokoro({ im_nicola: 0.65, ff_siwis: 0.35 }, 1.0)],
    velvet: [kokoro({ ef_dora: 0.65, ff_siwis: 0.35 }, 0.95)],
  },
  de: {
    standard: [piper('de_DE-thorsten-medium', 1), kokoro({ ef_dora: 1 }, 0.94)],
    cinnamon: [kokoro({ hf_alpha: 0.7, if_sara: 0.3 }, 1.12)],
    harbour: [kokoro({ em_alex: 1 }, 0.95)],
    meadow: [kokoro({ if_sara: 1 }, 0.96)],
    lantern: [kokoro({ im_nicola: 0.7, em_alex: 0.3 }, 1.02)],
    velvet: [kokoro({ ff_siwis: 0.6, ef_dora: 0.4 }, 1.01)],
  },
  it: {
    standard: [piper('it_IT-paola-medium', 1), kokoro({ if_sara: 1 }, 0.99)],
    cinnamon: [kokoro({ af_heart: 0.6, if_sara: 0.4 }, 1.02)],
    harbour: [kokoro({ em_alex: 0.7, im_nicola: 0.3 }, 0.97)],
    meadow: [kokoro({ ef_dora: 0.7, if_sara: 0.3 }, 0.94)],
    lantern: [kokoro({ im_nicola: 1 }, 1.05)],
    velvet: [kokoro({ ff_siwis: 0.65, if_sara: 0.35 }, 1.03)],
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
