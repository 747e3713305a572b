import { z } from 'zod';

/** The same ids stand in every language, so a choice survives a change of language. */
export const voice = z.object({
  id: z.string(),
  name: z.string(),
  character: z.string(),
  premium: z.boolean(),
  previewUrl: z.string(),
});
export type Voice = z.infer<typeof voice>;

export const voiceList = z.object({ voices: z.array(voice) });
export type VoiceList = z.infer<typeof voiceList>;

/** The timings of one audio file. Asking for it starts the render, behind anyone who is already listening. */
export const track = z.object({
  durationSec: z.number(),
  bytes: z.int(),
  starts: z
    .array(z.number())
    .describe(
      'When each line of the script starts: the title, then each sentence. Planned times until rendered.',
    ),
  renderedSec: z.number(),
  sha256: z.string().nullable().describe('Null until the file is whole.'),
});
export type Track = z.infer<typeof track>;
