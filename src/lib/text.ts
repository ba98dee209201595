/** Counts Unicode code points, as the server does. `length` would count most emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Removes NUL and unpaired surrogates, which pasted text can contain and the server refuses. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}
