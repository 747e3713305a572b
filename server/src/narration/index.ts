import type { Narration, NarrationOptions } from './types';

export type * from './types';
export const VOICE_IDS: readonly string[] = ['standard', 'amber', 'harbour', 'lantern', 'meadow', 'velvet'];

// Until the engine lands, this is a server with no voice model.
export async function fetchVoiceModels(_modelDir: string): Promise<void> {}

export async function createNarration(_options: NarrationOptions): Promise<Narration> {
  return {
    routes: async () => {},
    audioUrls: () => ({}),
    urlEpoch: () => 0,
    estimateDurationSec: ({ body }) => Math.round(body.length / 15),
    renderAhead() {},
    async renderAll() {},
    async close() {},
  };
}
