import { exec } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { LANGUAGES } from '@city-stories/contract';
import { extract } from 'tar';
import { OperatorError } from '../../core/errors';
import { fetchModelFile, saveModelFile, type ModelFile } from '../../core/modelFiles';
import { CASTINGS, filesOf, installedCasting, type Casting } from './castings';
import { KOKORO_PACKAGE } from './files';
import { VOICE_IDS } from './voices';

/** Takes the package's files alone: installing it would bring a second speech runtime. */
async function unpackKokoroPackage(folder: string) {
  await promisify(exec)(`npm pack ${KOKORO_PACKAGE} --silent`, { cwd: folder });
  const [tarball = ''] = await readdir(folder);
  await extract({ file: join(folder, tarball), cwd: folder, strip: 1 }, ['package/voices']);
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
  async function fetchFirst(choices: Casting[]): Promise<string | undefined> {
    let reason: string | undefined;
    for (const casting of choices) {
      try {
        for (const file of filesOf(casting)) {
          if (!attempts.has(file.path)) attempts.set(file.path, fetchFromAnywhere(file));
          await attempts.get(file.path);
        }
        return undefined;
      } catch (error) {
        reason = (error as Error).message;
      }
    }
    return reason;
  }

  const wanted = VOICE_IDS.flatMap((id) => LANGUAGES.map((lang) => CASTINGS[lang][id])).map((choices) => {
    const installed = installedCasting(modelDir, choices);
    return installed ? choices.slice(choices.indexOf(installed)) : choices;
  });
  const reasons = new Set<string>();
  for (const choices of wanted) {
    const reason = await fetchFirst(choices);
    if (reason) reasons.add(reason);
  }
  await rm(scratch, { recursive: true, force: true });
  if (reasons.size) throw new OperatorError(`Some voices are missing.\n${[...reasons].join('\n')}`);
}
