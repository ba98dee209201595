/** Counts Unicode code points, as the server does. `length` would count most emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Removes NUL and unpaired surrogates, which pasted text can contain and the server refuses. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}

function foldForSearch(text: string): string {
  const unaccentedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return unaccentedText.replaceAll('ß', 'ss').replace(/([aou])e/g, '$1');
}

/** True if `text` contains each word of `query`, whatever their case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldForSearch(text);
  return foldForSearch(query)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
}
