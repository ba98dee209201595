import { useTranslation } from 'react-i18next';

import errorTexts from '../i18n/en/errors.json';

function isKnownCode(code: string): code is keyof typeof errorTexts {
  return Object.hasOwn(errorTexts, code);
}

/** Returns a function that translates an API error code. */
export function useErrorText(): (code: string) => string {
  const { t } = useTranslation();
  return code => t(`errors.${isKnownCode(code) ? code : 'unknown'}`);
}
