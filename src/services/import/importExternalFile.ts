import { ImportError } from '../../formats/ImportError';
import type { ExternalFile } from '../../platform/fileExchange';
import type { StorageAdapters } from '../../platform/PlatformAdapters';
import { releaseExternalFile } from './externalFiles';
import { importRoute, type ImportOptions, type ImportResult } from './importRoute';

export type ImportOutcome = ImportResult | { status: 'failed'; error: ImportError };

/**
 * Imports file and releases it. Never rejects; resolves with null when the import was cancelled.
 * A duplicate is left for the caller to release, because the user can still import it again.
 */
export async function importExternalFile(
  adapters: StorageAdapters,
  file: ExternalFile,
  options: ImportOptions,
): Promise<ImportOutcome | null> {
  const outcome = await importRoute(adapters, file, options).catch(convertErrorToOutcome);
  if (outcome?.status !== 'duplicate' || options.signal?.aborted) {
    await releaseExternalFile(adapters.fileSystem, file);
  }
  return outcome;
}

function convertErrorToOutcome(error: unknown): ImportOutcome | null {
  return error instanceof ImportError ? { status: 'failed', error } : null;
}
