import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { convertToBytes } from '../convertToBytes';
import { ImportError } from '../ImportError';

const MAX_DECLARATION_END = 1024;
const DECLARED_ENCODING = /^\s*<\?xml\s[^>]{0,100}?encoding\s*=\s*["']([^"']+)["']/;

export function isUtf16(content: string): boolean {
  return content.startsWith('\xff\xfe') || content.startsWith('\xfe\xff');
}

/** Decodes a binary string by its byte order mark, else by its XML declaration, else as UTF-8. */
export async function decodeXml(content: string): Promise<string> {
  const label = DECLARED_ENCODING.exec(content.slice(0, MAX_DECLARATION_END))?.[1] ?? 'utf-8';
  // A declaration that is readable as ASCII is not in UTF-16, whatever it says.
  const encodingLabel = normalizeEncoding(label)?.startsWith('utf-16') ? 'utf-8' : label;
  const bytes = await convertToBytes(content);
  try {
    return legacyHookDecode(bytes, encodingLabel);
  } catch (error) {
    throw new ImportError('unknownEncoding', error);
  }
}
