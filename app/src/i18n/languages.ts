// Hermes has no Intl.PluralRules, and without it i18next gets Russian plurals wrong.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import en from './locales/en.json';

/** Each language under its own name. */
export const LANGUAGES = {
  en: { name: 'English', translation: en },
};

export type Language = keyof typeof LANGUAGES;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
