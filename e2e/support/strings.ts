import { createRequire } from 'node:module';

// The app is a CommonJS package, whose named exports an ES module cannot import.
const load = createRequire(import.meta.url);

export const [en, es, fr, de, it] = ['en', 'es', 'fr', 'de', 'it'].map(
  (lang) => load(`../../mobile/shared/i18n/${lang}.ts`)[lang],
);
