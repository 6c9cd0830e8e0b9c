import { decodeHTMLStrict } from 'entities';

const NUMERIC_REFERENCE = /&#(\d+|x[\da-f]+);/gi;

/** Decodes each numeric reference and each named reference of HTML, once. */
export function decodeReferences(text: string): string {
  return text.includes('&') ? decodeHTMLStrict(decodeCodeUnitReferences(text)) : text;
}

/**
 * Decodes the references that HTML would replace with U+FFFD: surrogates, in which Java programs
 * write an emoji (`&#55357;&#56832;`), and NUL, with which some devices pad a name.
 */
export function decodeCodeUnitReferences(text: string): string {
  return text.replace(NUMERIC_REFERENCE, (reference, digits: string) => {
    const codeUnit = Number(`0${digits}`);
    const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
    return isSurrogate || codeUnit === 0 ? String.fromCharCode(codeUnit) : reference;
  });
}
