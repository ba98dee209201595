import { useTranslation } from 'react-i18next';

import { countCharacters } from '../lib/text';

interface TextRules {
  validate(value: unknown): true | string;
}

/** Returns a function that builds a form field's rules. Without `missingMessage`, it is optional. */
export function useTextRules(): (maxLength: number, missingMessage?: string) => TextRules {
  const { t } = useTranslation();
  return (maxLength, missingMessage) => ({
    validate(value) {
      const length = countCharacters(String(value).trim());
      if (length === 0 && missingMessage) {
        return missingMessage;
      }
      return length <= maxLength || t('common.tooLong', { maxLength });
    },
  });
}
