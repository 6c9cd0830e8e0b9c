import type { ExternalFile } from '../fileExchange';
import { getContentUrisModule } from './specs/NativeContentUris';

/** Describes the files behind the URIs that another Android app supplied. */
export async function resolveContentUris(uris: string[]): Promise<ExternalFile[]> {
  const entries = await getContentUrisModule().queryMetadata(uris);
  return entries.map(({ uri, name, sizeBytes }) => ({
    path: uri,
    name,
    sizeBytes,
    isTemporaryCopy: false,
  }));
}
