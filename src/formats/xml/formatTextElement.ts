export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Everything outside the Char production of XML 1.0, which includes unpaired surrogates. */
const FORBIDDEN_CHARACTER = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Returns an element that holds the escaped text, or '' when there is no text. */
export function formatTextElement(tagName: string, text: string | null): string {
  return text ? `<${tagName}>${escapeXml(text)}</${tagName}>` : '';
}

/** A carriage return is escaped because XML parsers read a literal one as a line feed. */
function escapeXml(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTER, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\r', '&#13;');
}
