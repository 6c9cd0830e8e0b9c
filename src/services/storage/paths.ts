import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../../platform/FileSystem';
import type { Route } from '../../types/route';

/** Relative to FileSystem.dataDirectory. */
export const ORIGINALS_DIRECTORY = 'originals';

export function getOriginalPath(fileSystem: FileSystem, route: Route): string {
  return `${fileSystem.dataDirectory}/${route.originalFilePath}`;
}

/** Returns an unused path for a temporary file or directory. */
export function createTemporaryPath(fileSystem: FileSystem): string {
  return `${fileSystem.temporaryDirectory}/${createUuid()}`;
}

/** Runs `work` with an unused temporary path, then removes whatever is left there. */
export async function withTemporaryPath<Result>(
  fileSystem: FileSystem,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  // The system can purge the cache, which holds this directory, while the app is in the background.
  await fileSystem.makeDirectory(fileSystem.temporaryDirectory);
  const path = createTemporaryPath(fileSystem);
  try {
    return await work(path);
  } finally {
    await removeTemporaryPath(fileSystem, path);
  }
}

/** Ignores a failure, which must not change the outcome of the operation that used the path. */
export async function removeTemporaryPath(fileSystem: FileSystem, path: string): Promise<void> {
  await fileSystem.remove(path).catch(() => undefined);
}
