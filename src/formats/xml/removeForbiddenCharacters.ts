/** Everything outside the Char production of XML 1.0, such as NUL and unpaired surrogates. */
const FORBIDDEN_CHARACTER = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export function removeForbiddenCharacters(text: string): string {
  return text.replace(FORBIDDEN_CHARACTER, '');
}
