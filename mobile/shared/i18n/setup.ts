import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en, type Strings } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

void i18next.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries({ en, es, fr, de, it }).map(([lang, translation]) => [lang, { translation }]),
  ),
  lng: 'en',
  initAsync: false,
  // React renders every value as text.
  interpolation: { escapeValue: false },
});
