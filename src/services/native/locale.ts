import { getLocales } from 'react-native-localize';

import { chooseLanguage } from '../../lib/language';
import type { Locale } from '../locale';

export const nativeLocale: Locale = {
  getLanguage: () => chooseLanguage(getLocales().map(locale => locale.languageCode)),
};
