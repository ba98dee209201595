// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../lib/language';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { en: { translation: en }, de: { translation: de satisfies typeof en } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show up as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
