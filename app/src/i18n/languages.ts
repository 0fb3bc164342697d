// Hermes has no Intl.PluralRules, and without it i18next gets Russian plurals wrong.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';

import en from './locales/en.json';
import es from './locales/es.json';
import ja from './locales/ja.json';
import ru from './locales/ru.json';

/** Each language under its own name. */
export const LANGUAGES = {
  en: { name: 'English', translation: en },
  es: { name: 'Español', translation: es },
  ru: { name: 'Русский', translation: ru },
  ja: { name: '日本語', translation: ja },
};

export type Language = keyof typeof LANGUAGES;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
