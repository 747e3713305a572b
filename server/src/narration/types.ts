import type { Language } from '@city-stories/contract';
import type { FastifyBaseLogger, FastifyPluginAsync } from 'fastify';

export interface SpokenText {
  title: string;
  body: string;
  /** The seed's respellings. */
  say: Record<string, string>;
}

export interface NarrationOptions {
  audioDir: string;
  modelDir: string;
  /** Signs URLs. Servers that share an audio folder share it too. */
  secret: Buffer;
  /** Cap on rendered audio. */
  maxAudioBytes: number;
  threads?: number;
  /** Undefined when the chapter is unknown or hidden. */
  findText(chapterId: string, lang: Language): SpokenText | undefined | Promise<SpokenText | undefined>;
  log: FastifyBaseLogger;
}

export interface Narration {
  /** GET /voices, audio files, tracks and previews. */
  routes: FastifyPluginAsync;
  /** Voice id to signed relative URL; empty with no model. For one tier it changes only with `urlEpoch()`. */
  audioUrls(chapterId: string, lang: Language, text: SpokenText, isPro: boolean): Record<string, string>;
  urlEpoch(): number;
  estimateDurationSec(text: SpokenText, lang: Language): number;
  /** Standard voice, lowest priority; dropped when the queue is full. */
  renderAhead(chapterId: string, lang: Language): void;
  renderAll(
    items: { chapterId: string; lang: Language }[],
    options: { voiceIds?: string[]; onProgress(done: number, total: number): void },
  ): Promise<void>;
  close(): Promise<void>;
}
