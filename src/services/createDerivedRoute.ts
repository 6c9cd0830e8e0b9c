import { MAX_ROUTE_NAME_LENGTH } from '../constants/limits';
import { serializeRoute } from '../formats/serializeRoute';
import type { StorageAdapters } from '../platform/PlatformAdapters';
import type { ExportContent } from '../types/export';
import type { Route } from '../types/route';
import { truncateText } from '../utils/truncateText';
import { createRoute, type RouteDraft } from './createRoute';
import { buildFileName } from './export/exportFileNames';
import { createFileSink } from './storage/createFileSink';
import { withTemporaryPath } from './storage/paths';

/** Stores content as a new route whose original is a GPX export, or stores nothing. */
export function createDerivedRoute(
  adapters: StorageAdapters,
  content: ExportContent,
): Promise<Route> {
  const { fileSystem } = adapters;
  const draft: RouteDraft = {
    ...content,
    name: truncateText(content.name, MAX_ROUTE_NAME_LENGTH).trimEnd(),
    sourceFormat: 'gpx',
  };
  return withTemporaryPath(fileSystem, async path => {
    await serializeRoute(draft, 'gpx', createFileSink(fileSystem, path));
    const sha256 = await fileSystem.computeSha256(path);
    return createRoute(adapters, draft, { path, name: buildFileName(draft.name, 'gpx'), sha256 });
  });
}
