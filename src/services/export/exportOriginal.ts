import type { OutgoingFile } from '../../platform/fileExchange';
import type { StorageAdapters } from '../../platform/PlatformAdapters';
import type { Route } from '../../types/route';
import { getOriginalPath } from '../storage/paths';
import { createOutgoingFile } from './createOutgoingFile';
import { buildFileName } from './exportFileNames';

/** Copies the stored original to a temporary file, so that no other app can reach the original. */
export function exportOriginal(
  { fileSystem }: StorageAdapters,
  route: Route,
): Promise<OutgoingFile> {
  const { originalFileName, sourceFormat } = route;
  // Other apps need the true extension, which the imported name can lack.
  const name = buildFileName(originalFileName, sourceFormat);
  return createOutgoingFile(fileSystem, name, sourceFormat, path =>
    fileSystem.copyFile(getOriginalPath(fileSystem, route), path),
  );
}
