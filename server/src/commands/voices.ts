import { OperatorError } from '../core/errors';
import { readSettings } from '../core/settings';
import { fetchVoiceModels } from '../narration';

export async function fetchVoices(): Promise<void> {
  const { MODEL_DIR } = readSettings();
  await fetchVoiceModels(MODEL_DIR).catch((error: Error) => {
    throw new OperatorError(`Could not fetch the voices: ${error.message}`);
  });
  console.log(`The voices are in ${MODEL_DIR}`);
}
