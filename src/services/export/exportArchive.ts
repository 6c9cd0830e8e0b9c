import { serializeRoute } from '../../formats/serializeRoute';
import { serializeZip, type ZipEntry } from '../../formats/zip/serializeZip';
import type { OutgoingFile } from '../../platform/fileExchange';
import type { StorageAdapters } from '../../platform/PlatformAdapters';
import type { Route } from '../../types/route';
import type { TaskOptions } from '../../types/task';
import { throttleProgress } from '../../utils/taskSteps';
import { requireRouteDetail } from '../requireRouteDetail';
import { createFileSink } from '../storage/createFileSink';
import { createOutgoingFile } from './createOutgoingFile';
import { buildUniqueFileNames } from './exportFileNames';
import { getPartContent, listRouteParts, type RoutePart } from './routeParts';

/** The local date comes year first, so that backups sort by age. */
export function buildArchiveFileName(date: Date): string {
  const fields = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `Crestline ${fields.map(field => String(field).padStart(2, '0')).join('-')}.zip`;
}

/** Writes a temporary ZIP of GPX files that can be imported again, loading one route at a time. */
export async function exportArchive(
  adapters: StorageAdapters,
  routes: Route[],
  fileName: string,
  task: TaskOptions = {},
): Promise<OutgoingFile> {
  const parts: RoutePart[] = [];
  for (const route of routes) {
    parts.push(...(await listRouteParts(adapters, route, task.signal)));
  }
  const partNames = parts.map(part => part.name);
  const entries = buildUniqueFileNames(partNames, 'gpx').map((name, index): ZipEntry => ({
    name,
    writeContent: async (sink, entryTask) => {
      const detail = await requireRouteDetail(adapters, parts[index].route.id);
      await serializeRoute(getPartContent(detail, parts[index]), 'gpx', sink, entryTask);
    },
  }));
  return createOutgoingFile(adapters.fileSystem, fileName, 'zip', path =>
    serializeZip(entries, createFileSink(adapters.fileSystem, path), throttleProgress(task)),
  );
}
