import { serializeRoute } from '../../formats/serializeRoute';
import { serializeZip, type ZipEntry } from '../../formats/zip/serializeZip';
import type { OutgoingFile } from '../../platform/fileExchange';
import type { StorageAdapters } from '../../platform/PlatformAdapters';
import type { Route } from '../../types/route';
import type { TaskOptions } from '../../types/task';
import { throttleProgress } from '../../utils/taskSteps';
import { requireRouteDetail } from '../requireRouteDetail';
import { createFileSink, createOutgoingFile } from './createOutgoingFile';
import { getExportContent } from './exportContent';
import { buildUniqueFileNames } from './exportFileNames';

/** The local date comes year first, so that backups sort by age. */
export function buildArchiveFileName(date: Date): string {
  const fields = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `Crestline ${fields.map(field => String(field).padStart(2, '0')).join('-')}.zip`;
}

/** Writes a temporary ZIP with one GPX file for each route, loading one route at a time. */
export function exportArchive(
  adapters: StorageAdapters,
  routes: Route[],
  fileName: string,
  task: TaskOptions = {},
): Promise<OutgoingFile> {
  const routeNames = routes.map(route => route.name);
  const entries = buildUniqueFileNames(routeNames, 'gpx').map((name, index): ZipEntry => ({
    name,
    writeContent: async (sink, entryTask) => {
      const detail = await requireRouteDetail(adapters, routes[index].id);
      await serializeRoute(getExportContent(detail), 'gpx', sink, entryTask);
    },
  }));
  return createOutgoingFile(adapters.fileSystem, fileName, 'zip', path =>
    serializeZip(entries, createFileSink(adapters.fileSystem, path), throttleProgress(task)),
  );
}
