import type { ExternalFile } from '../fileExchange';
import { getContentUrisModule } from './specs/NativeContentUris';

/** Describes the files behind the URIs that another Android app supplied. */
export async function resolveContentUris(uris: string[]): Promise<ExternalFile[]> {
  const entries = await getContentUrisModule().queryMetadata(uris);
  return uris.map(uri => {
    const metadata = entries.find(entry => entry.uri === uri);
    return {
      path: metadata?.uri ?? null,
      name: metadata?.name ?? null,
      sizeBytes: metadata?.sizeBytes ?? null,
      isTemporaryCopy: false,
    };
  });
}
