import type { Language } from '../lib/language';

export interface Locale {
  getLanguage(): Language;
}
