import JSZip from 'jszip';
import type { TaskOptions } from '../../types/task';
import { interpolate } from '../../utils/math';
import { createSubtask, yieldOrCancel } from '../../utils/taskSteps';
import type { ByteSink } from '../TextWriter';
import { createChunkReader } from './createChunkReader';

export interface ZipEntry {
  /** Unique in the archive, without a directory. */
  name: string;
  writeContent: (sink: ByteSink, task: TaskOptions) => Promise<void>;
}

type ContentResolver = (bytes: Uint8Array) => void;

/** The share of the progress that deflating takes; writing the entries' content takes the rest. */
const DEFLATE_PROGRESS = 0.8;

/**
 * Writes a deflated ZIP archive. An entry's content is requested only when the archive reaches that
 * entry, so one entry is in memory at a time.
 */
export async function serializeZip(
  entries: ZipEntry[],
  sink: ByteSink,
  task: TaskOptions,
): Promise<void> {
  const { stream, pendingResolvers } = createZipStream(entries);
  const readChunk = createChunkReader(stream);
  let contentFraction = 0;
  let deflatedFraction = 0;
  const reportProgress = (): void =>
    task.onProgress?.(interpolate(contentFraction, deflatedFraction, DEFLATE_PROGRESS));
  const contentTask: TaskOptions = {
    signal: task.signal,
    onProgress: fraction => {
      contentFraction = fraction;
      reportProgress();
    },
  };

  let index = 0;
  for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
    await sink(chunk.bytes);
    deflatedFraction = chunk.percent / 100;
    reportProgress();
    await yieldOrCancel(task);
    // An entry's first chunk is its header, after which the stream waits for the content.
    if (chunk.currentFile === entries.at(index)?.name) {
      const entryTask = createSubtask(
        contentTask,
        index / entries.length,
        (index + 1) / entries.length,
      );
      pendingResolvers.shift()?.(await collectContent(entries[index], entryTask));
      index++;
    }
  }
}

/** The JSZip object stays local to this function, because it would retain every entry's content. */
function createZipStream(entries: ZipEntry[]): {
  stream: JSZip.JSZipStreamHelper<Uint8Array>;
  pendingResolvers: ContentResolver[];
} {
  const archive = new JSZip();
  const pendingResolvers: ContentResolver[] = [];
  for (const { name } of entries) {
    archive.file(name, new Promise<Uint8Array>(resolve => pendingResolvers.push(resolve)));
  }
  const stream = archive.generateInternalStream({
    type: 'uint8array',
    streamFiles: true,
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
  return { stream, pendingResolvers };
}

async function collectContent(entry: ZipEntry, task: TaskOptions): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await entry.writeContent(async bytes => void chunks.push(bytes), task);
  const content = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
    await yieldOrCancel(task);
  }
  return content;
}
