import { isomorphicEncode } from '@exodus/bytes/encoding.js';
import { forEachChunk } from '../utils/scheduler';

const CHUNK_LENGTH = 256 * 1024;

/** Converts a binary string, which has one character for each byte. */
export async function convertToBytes(content: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(content.length);
  await forEachChunk(
    content.length,
    (start, end) => bytes.set(isomorphicEncode(content.slice(start, end)), start),
    CHUNK_LENGTH,
  );
  return bytes;
}
