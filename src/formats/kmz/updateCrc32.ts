import { crc32 } from '@exodus/bytes/crc.js';

/**
 * Returns the CRC-32 of earlier bytes, given as previousCrc, followed by bytes. crc32 takes no
 * seed, but XORing the seed into the first four bytes has the same effect.
 */
export function updateCrc32(previousCrc: number, bytes: Uint8Array): number {
  const seededBytes = new Uint8Array(bytes);
  let seed = previousCrc;
  for (let index = 0; index < Math.min(4, bytes.length); index++) {
    seededBytes[index] ^= seed & 0xff;
    seed >>>= 8;
  }
  return (crc32(seededBytes) ^ seed) >>> 0;
}
