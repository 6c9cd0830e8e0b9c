import { MAX_FILE_SIZE_BYTES } from '../../constants/limits';
import { isSupportedFileName } from '../../formats/fileNames';
import { ImportError } from '../../formats/ImportError';
import type { ExternalFile } from '../../platform/fileExchange';
import type { FileSystem } from '../../platform/FileSystem';
import { StorageFullError } from '../../platform/StorageFullError';
import { removeTemporaryPath } from '../storage/paths';

/** Copies file to destination if its name, location and size are acceptable. */
export async function copyExternalFile(
  fileSystem: FileSystem,
  file: ExternalFile,
  destination: string,
): Promise<void> {
  if (!isSupportedFileName(file.name)) {
    throw new ImportError('unsupportedExtension');
  }
  if (!isExternalPath(fileSystem, file.path)) {
    throw new ImportError('inaccessibleFile');
  }
  assertSizeLimit(file.sizeBytes ?? 0);
  try {
    await fileSystem.copyFile(file.path, destination);
  } catch (error) {
    const reason = error instanceof StorageFullError ? 'storageFailure' : 'inaccessibleFile';
    throw new ImportError(reason, error);
  }
  // The size that a provider declares can be absent or wrong.
  assertSizeLimit(await fileSystem.getSizeBytes(destination));
}

/** Removes the copy that the system made for the app. Any other file is left as it is. */
export async function releaseExternalFile(
  fileSystem: FileSystem,
  file: ExternalFile,
): Promise<void> {
  if (file.isTemporaryCopy && isExternalPath(fileSystem, file.path)) {
    await removeTemporaryPath(fileSystem, file.path);
  }
}

function isExternalPath({ dataDirectory }: FileSystem, path: string | null): path is string {
  return path !== null && path !== dataDirectory && !path.startsWith(`${dataDirectory}/`);
}

function assertSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ImportError('fileTooLarge');
  }
}
