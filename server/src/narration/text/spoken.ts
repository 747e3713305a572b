import type { Language } from '@city-stories/contract';

export const spokenForm = (text: string, _lang: Language, _say: Record<string, string> = {}) =>
  text.replace(/["«»“”„]/g, '');
