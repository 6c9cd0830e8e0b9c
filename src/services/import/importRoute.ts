import { selectRouteBySha256 } from '../../database/routeRepository';
import { ImportError } from '../../formats/ImportError';
import { parseRouteFile, type FallbackNames } from '../../formats/parseRouteFile';
import type { ExternalFile } from '../../platform/fileExchange';
import type { StorageAdapters } from '../../platform/PlatformAdapters';
import type { ImportWarnings } from '../../types/parsedRoute';
import type { Route } from '../../types/route';
import { throwIfAborted } from '../../utils/CancellationError';
import { createRoute } from '../createRoute';
import { withTemporaryPath } from '../storage/paths';
import { readBinaryFile } from '../storage/readBinaryFile';
import { copyExternalFile } from './externalFiles';

export interface ImportProgress {
  phase: 'reading' | 'parsing' | 'saving';
  /** The completed fraction of the phase, from 0 to 1. */
  fraction: number;
}

export interface ImportOptions {
  fallbackNames: FallbackNames;
  /** Imports the file even when a route with the same SHA-256 exists. */
  allowsDuplicate?: boolean;
  onProgress?: (progress: ImportProgress) => void;
  signal?: AbortSignal;
}

export type ImportResult =
  | { status: 'saved'; route: Route; warnings: ImportWarnings }
  | { status: 'duplicate'; route: Route };

/** Rejects only with ImportError or CancellationError, and then leaves no row and no file. */
export async function importRoute(
  adapters: StorageAdapters,
  file: ExternalFile,
  options: ImportOptions,
): Promise<ImportResult> {
  throwIfAborted(options.signal);
  try {
    return await withTemporaryPath(adapters.fileSystem, async path => {
      await copyExternalFile(adapters.fileSystem, file, path);
      return importTemporaryFile(adapters, path, file.name, options);
    });
  } catch (error) {
    throwIfAborted(options.signal);
    throw error instanceof ImportError ? error : new ImportError('storageFailure', error);
  }
}

async function importTemporaryFile(
  adapters: StorageAdapters,
  path: string,
  fileName: string | null,
  { fallbackNames, allowsDuplicate, onProgress, signal }: ImportOptions,
): Promise<ImportResult> {
  const sha256 = await adapters.fileSystem.computeSha256(path);
  const existingRoute = await selectRouteBySha256(adapters.database, sha256);
  if (existingRoute && !allowsDuplicate) {
    return { status: 'duplicate', route: existingRoute };
  }

  const content = await readBinaryFile(adapters.fileSystem, path, {
    signal,
    onProgress: fraction => onProgress?.({ phase: 'reading', fraction }),
  });
  const { warnings, ...draft } = await parseRouteFile(content, {
    fileName,
    fallbackNames,
    signal,
    onProgress: fraction => onProgress?.({ phase: 'parsing', fraction }),
  });
  onProgress?.({ phase: 'saving', fraction: 0 });
  const name = fileName ?? `${draft.name}.${draft.sourceFormat}`;
  const route = await createRoute(adapters, draft, { path, name, sha256 }, signal);
  return { status: 'saved', route, warnings };
}
