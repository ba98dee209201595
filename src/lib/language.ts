const LANGUAGES = ['en', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among the phone's preferences, or English. */
export function chooseLanguage(preferredCodes: readonly string[]): Language {
  const isSupported = (code: string): code is Language =>
    LANGUAGES.some(language => language === code);
  return preferredCodes.find(isSupported) ?? 'en';
}
