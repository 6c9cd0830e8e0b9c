import { toBase64 } from '@exodus/bytes/base64.js';
import type { ByteSink } from '../../formats/TextWriter';
import type { FileSystem } from '../../platform/FileSystem';

export function createFileSink(fileSystem: FileSystem, path: string): ByteSink {
  return bytes => fileSystem.appendBase64(path, toBase64(bytes));
}
