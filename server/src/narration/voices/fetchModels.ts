import { exec } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { LANGUAGES, type Language } from '@city-stories/contract';
import { extract } from 'tar';
import { OperatorError } from '../../core/errors';
import { fetchModelFile, modelPath, saveModelFile, type ModelFile } from '../../core/modelFiles';
import { EngineProcess } from '../engine/engineProcess';
import { planOf } from '../render/plan';
import { CASTINGS, filesOf, installedCasting, nameOf, type Casting } from './castings';
import { KOKORO_PACKAGE } from './files';
import { previewText, VOICE_IDS } from './voices';

/** Takes the package's files alone: installing it would bring a second speech runtime. */
async function unpackKokoroPackage(folder: string) {
  await promisify(exec)(`npm pack ${KOKORO_PACKAGE} --silent`, { cwd: folder });
  const [tarball = ''] = await readdir(folder);
  await extract({ file: join(folder, tarball), cwd: folder, strip: 1 }, ['package/voices']);
}

/** Not every Piper export could be tried with our engine, so a new one must speak before it is kept. */
async function audition(modelDir: string, casting: Casting, lang: Language) {
  const [phrase] = (await planOf({ text: previewText(lang), lang, casting })).phrases;
  const engine = new EngineProcess({ modelDir, threads: 1 }, () => {});
  try {
    const task = engine.start(phrase!);
    for (let bytes = 0; bytes < phrase!.bytes;) bytes += (await task.step())?.length ?? 0;
  } catch (cause) {
    await Promise.all(filesOf(casting).map((file) => rm(modelPath(modelDir, file))));
    throw new Error(`${nameOf(casting)} does not run here: ${(cause as Error).message}`, { cause });
  } finally {
    await engine.close();
  }
}

/** Fetches the best casting of each voice that can be had. One that is already there is only verified. */
export async function fetchVoiceModels(modelDir: string): Promise<void> {
  const scratch = await mkdtemp(join(tmpdir(), 'city-stories-voices-'));
  let unpacked: Promise<void> | undefined;
  const attempts = new Map<string, Promise<void>>();

  async function fetchFromAnywhere(file: ModelFile) {
    try {
      await fetchModelFile(modelDir, file);
    } catch (error) {
      if (!file.path.startsWith('voices/')) throw error;
      await (unpacked ??= unpackKokoroPackage(scratch));
      await saveModelFile(modelDir, file, createReadStream(join(scratch, file.path)));
    }
  }

  /** Resolves with the reason when none can be had. */
  async function fetchFirst(choices: Casting[], lang: Language): Promise<string | undefined> {
    let reason: string | undefined;
    for (const casting of choices) {
      const isNew = !installedCasting(modelDir, [casting]);
      try {
        for (const file of filesOf(casting)) {
          if (!attempts.has(file.path)) attempts.set(file.path, fetchFromAnywhere(file));
          await attempts.get(file.path);
        }
        if (isNew && casting.engine === 'piper') await audition(modelDir, casting, lang);
        return undefined;
      } catch (error) {
        reason = (error as Error).message;
      }
    }
    return reason;
  }

  const wanted = VOICE_IDS.flatMap((id) =>
    LANGUAGES.map((lang) => {
      const choices = CASTINGS[lang][id];
      const installed = installedCasting(modelDir, choices);
      return { lang, choices: installed ? choices.slice(choices.indexOf(installed)) : choices };
    }),
  );
  const reasons = new Set<string>();
  for (const { lang, choices } of wanted) {
    const reason = await fetchFirst(choices, lang);
    if (reason) reasons.add(reason);
  }
  await rm(scratch, { recursive: true, force: true });
  if (reasons.size) throw new OperatorError(`Some voices are missing.\n${[...reasons].join('\n')}`);
}
