import { updateCrc32 } from '../updateCrc32';

/** The published check value of CRC-32: the checksum of "123456789". */
const CHECK_VALUE = 0xcbf43926;

describe('updateCrc32', () => {
  it.each([0, 2, 5, 6, 8, 9])('gives the check value when the input is split at %d', index => {
    const bytes = Buffer.from('123456789');
    const firstCrc = updateCrc32(0, bytes.subarray(0, index));
    expect(updateCrc32(firstCrc, bytes.subarray(index))).toBe(CHECK_VALUE);
  });
});
