import { narrationRoutes } from './http/routes';
import { urlEpoch } from './http/signedUrls';
import { Narrator } from './narrator';
import { estimateDurationSec } from './render/pacing';
import type { Narration, NarrationOptions } from './types';
import { VOICE_IDS as KNOWN_VOICE_IDS } from './voices/voices';

export type * from './types';
export { fetchVoiceModels } from './voices/fetchModels';
export const VOICE_IDS: readonly string[] = KNOWN_VOICE_IDS;

export async function createNarration(options: NarrationOptions): Promise<Narration> {
  const narrator = await Narrator.start(options);
  const { audioUrls, renderAhead, renderAll, close } = narrator;
  return {
    routes: narrationRoutes(narrator),
    audioUrls,
    urlEpoch,
    estimateDurationSec,
    renderAhead,
    renderAll,
    close,
  };
}
