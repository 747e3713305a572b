import type { Language } from '@city-stories/contract';
import { readModelFile, type ModelFile } from '../../core/modelFiles';
import type { Casting } from '../voices/castings';
import {
  KOKORO_MODEL,
  KOKORO_TOKENIZER,
  kokoroStyleFile,
  piperFiles,
  type KokoroStyle,
  type PiperModel,
} from '../voices/files';
import { cutKokoro, loadKokoro } from './kokoro';
import { loadPiper } from './piper';
import type { EngineSettings } from './protocol';
import type { Speaker } from './speaker';

/** Keeps what loaded and forgets what failed, so a repaired file is picked up by the next request. */
function remembering<Key, Value>(load: (key: Key) => Promise<Value>) {
  const loaded = new Map<Key, Value>();
  return async (key: Key) => {
    if (!loaded.has(key)) loaded.set(key, await load(key));
    return loaded.get(key)!;
  };
}

/** Loads each model when it is first needed, and keeps it. */
export function createSpeakers({ modelDir, threads }: EngineSettings) {
  const read = (file: ModelFile) => readModelFile(modelDir, file);
  const kokoro = remembering(async (model: ModelFile) =>
    loadKokoro(await read(model).then(cutKokoro), await read(KOKORO_TOKENIZER), threads),
  );
  const stylesOf = remembering(async (name: KokoroStyle) => {
    return new Float32Array(Uint8Array.from(await read(kokoroStyleFile(name))).buffer);
  });
  const piper = remembering(async (name: PiperModel) => {
    const [onnx, config] = piperFiles(name);
    return loadPiper(await read(onnx), await read(config), threads);
  });

  return async (casting: Casting, lang: Language): Promise<Speaker> => {
    if (casting.engine === 'piper') return (await piper(casting.model))(casting.speaker);
    const blend = casting.blend.map(async ([name, weight]) => ({ styles: await stylesOf(name), weight }));
    const styles = await Promise.all(blend);
    return (await kokoro(KOKORO_MODEL))(styles, lang);
  };
}
