import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import type JSZip from 'jszip';
import type { TaskOptions } from '../../types/task';
import { yieldOrCancel } from '../../utils/taskSteps';
import { ImportError } from '../ImportError';
import { createChunkReader } from '../zip/createChunkReader';
import { updateCrc32 } from './updateCrc32';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by jszip, but missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

interface InflatedEntry {
  /** A binary string. */
  content: string;
  crc: number;
}

/** Counts bytes against maxSizeBytes as they arrive, because a declared size can be false. */
export async function inflateEntry(
  entry: JSZip.JSZipObject,
  maxSizeBytes: number,
  task: TaskOptions,
): Promise<InflatedEntry> {
  const readChunk = createChunkReader(entry.internalStream('uint8array'));
  const readInflatedChunk: typeof readChunk = () =>
    readChunk().catch(error => {
      throw new ImportError('damagedArchive', error);
    });
  const parts: string[] = [];
  let sizeBytes = 0;
  let crc = 0;
  for (let chunk = await readInflatedChunk(); chunk; chunk = await readInflatedChunk()) {
    sizeBytes += chunk.bytes.length;
    if (sizeBytes > maxSizeBytes) {
      throw new ImportError('archiveTooLarge');
    }
    parts.push(isomorphicDecode(chunk.bytes));
    crc = updateCrc32(crc, chunk.bytes);
    task.onProgress?.(chunk.percent / 100);
    await yieldOrCancel(task);
  }
  return { content: parts.join(''), crc };
}
