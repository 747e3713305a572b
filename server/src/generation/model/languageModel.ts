import type { Language } from '@city-stories/contract';

export interface Question {
  system: string;
  prompt: string;
  /** A JSON Schema for the answer. Servers have been known to ignore it, so every answer is validated. */
  schema: object;
  maxTokens: number;
}

export interface ModelCard {
  name: string;
  languages: readonly Language[];
}

export interface LanguageModel {
  /** Resolves once the model can answer, which on first use means a download. */
  prepare(): Promise<ModelCard>;
  /** One question at a time. */
  ask(question: Question, signal: AbortSignal): Promise<string>;
  close(): void;
}

/** Low, because the model is to retell its notes; above zero, so that a second attempt differs. */
export const TEMPERATURE = 0.4;
