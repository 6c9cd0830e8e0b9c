import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import type JSZip from 'jszip';
import type { TaskOptions } from '../../types/task';
import { yieldOrCancel } from '../../utils/taskSteps';
import { ImportError } from '../ImportError';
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
export function inflateEntry(
  entry: JSZip.JSZipObject,
  maxSizeBytes: number,
  task: TaskOptions,
): Promise<InflatedEntry> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    const chunks: string[] = [];
    let sizeBytes = 0;
    let crc = 0;
    let isPaused = false;

    // jszip continues in microtasks on a phone, so rendering needs the stream to pause.
    const resumeAfterYield = async (fraction: number): Promise<void> => {
      task.onProgress?.(fraction);
      await yieldOrCancel(task);
      if (sizeBytes <= maxSizeBytes) {
        isPaused = false;
        stream.resume();
      }
    };

    stream.on('data', (bytes, { percent }) => {
      sizeBytes += bytes.length;
      if (sizeBytes > maxSizeBytes) {
        reject(new ImportError('archiveTooLarge'));
      } else {
        chunks.push(isomorphicDecode(bytes));
        crc = updateCrc32(crc, bytes);
      }
      if (!isPaused) {
        isPaused = true;
        stream.pause();
        resumeAfterYield(percent / 100).catch(reject);
      }
    });
    stream.on('error', error => reject(new ImportError('damagedArchive', error)));
    stream.on('end', () => resolve({ content: chunks.splice(0).join(''), crc }));
    stream.resume();
  });
}
