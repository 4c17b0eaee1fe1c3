import { createInstance, type ParseKeys } from 'i18next';
import { en } from './en/all';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TextKey = ParseKeys;

export const LANGUAGES = ['en', 'es', 'de', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: en } },
  // Nothing is rendered as markup, and a user's `{{name}}` or `$t(key)` must stay as typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export const t = i18n.t;

let locale = 'en';

/** The language in use, with the region that shapes its dates: `en-GB`. */
export const currentLocale = (): string => locale;

const languageOf = (tag: string): Language | undefined => LANGUAGES.find((language) => tag.split('-')[0] === language);

/** `systemTags` are the system's languages, most wanted first. */
export function applyLanguage(choice: Language | 'system', systemTags: string[]): void {
  const language = choice === 'system' ? (systemTags.map(languageOf).find(Boolean) ?? 'en') : choice;
  locale = systemTags.find((tag) => languageOf(tag) === language) ?? language;
  void i18n.changeLanguage(language);
}
