import { removeForbiddenCharacters } from './removeForbiddenCharacters';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Returns an element that holds the escaped text, or '' when there is no text. */
export function formatTextElement(tagName: string, text: string | null): string {
  return text ? `<${tagName}>${escapeXml(text)}</${tagName}>` : '';
}

/** A carriage return is escaped because XML parsers read a literal one as a line feed. */
function escapeXml(text: string): string {
  return removeForbiddenCharacters(text)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\r', '&#13;');
}
