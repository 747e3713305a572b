import type { Language } from '@city-stories/contract';

/** What a web page must do for itself and a phone's system does already. */
export const shell = {
  keepForOffline(): void {},
  declareLanguage(_lang: Language): void {},
};
