import type { OutgoingFile } from '../../platform/fileExchange';
import type { FileSystem } from '../../platform/FileSystem';
import { createTemporaryPath, removeTemporaryPath } from '../storage/paths';

const MIME_TYPES = {
  gpx: 'application/gpx+xml',
  kml: 'application/vnd.google-earth.kml+xml',
  kmz: 'application/vnd.google-earth.kmz',
  geojson: 'application/geo+json',
  zip: 'application/zip',
};

/**
 * Creates a file in a temporary directory of its own, and leaves nothing if writeFile rejects.
 * The file stays until the next launch, because a recipient can read it after the share sheet closes.
 */
export async function createOutgoingFile(
  fileSystem: FileSystem,
  name: string,
  fileType: keyof typeof MIME_TYPES,
  writeFile: (path: string) => Promise<void>,
): Promise<OutgoingFile> {
  const directory = createTemporaryPath(fileSystem);
  const path = `${directory}/${name}`;
  try {
    await fileSystem.makeDirectory(directory);
    await writeFile(path);
  } catch (error) {
    await removeTemporaryPath(fileSystem, directory);
    throw error;
  }
  return { path, name, mimeType: MIME_TYPES[fileType] };
}
