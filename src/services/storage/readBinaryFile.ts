import type { FileSystem } from '../../platform/FileSystem';
import type { TaskOptions } from '../../types/task';
import { yieldOrCancel } from '../../utils/taskSteps';

const RANGE_SIZE_BYTES = 768 * 1024;

/** Returns the file's content as a binary string, with one character for each byte. */
export async function readBinaryFile(
  fileSystem: FileSystem,
  path: string,
  task: TaskOptions = {},
): Promise<string> {
  const sizeBytes = await fileSystem.getSizeBytes(path);
  const ranges: string[] = [];
  for (let position = 0; position < sizeBytes; position += RANGE_SIZE_BYTES) {
    const length = Math.min(RANGE_SIZE_BYTES, sizeBytes - position);
    ranges.push(atob(await fileSystem.readBase64(path, position, length)));
    task.onProgress?.((position + length) / sizeBytes);
    await yieldOrCancel(task);
  }
  return ranges.join('');
}
