import JSZip from 'jszip';
import { MAX_INFLATED_SIZE_BYTES } from '../../constants/limits';
import type { TaskOptions } from '../../types/task';
import { convertToBytes } from '../convertToBytes';
import { ImportError } from '../ImportError';
import { parseXmlRoute } from '../parseXmlRoute';
import { createRouteDocument, hasGeometry, type RouteDocument } from '../RouteDocument';
import { createSubtask } from '../taskSteps';
import { inflateEntry } from './inflateEntry';

/** The share of an entry's progress that inflating takes; parsing takes the rest. */
const INFLATE_PROGRESS = 0.4;

/** Parses the first KML entry of a KMZ file or, if that has no geometry, all its KML entries. */
export async function parseKmz(content: string, task: TaskOptions): Promise<RouteDocument> {
  const [firstEntry, ...otherEntries] = await listKmlEntries(content);
  if (!firstEntry) {
    throw new ImportError('archiveWithoutKml');
  }
  let remainingBytes = MAX_INFLATED_SIZE_BYTES;
  const parseEntry = async (
    entry: JSZip.JSZipObject,
    entryTask: TaskOptions,
  ): Promise<RouteDocument> => {
    const inflateTask = createSubtask(entryTask, 0, INFLATE_PROGRESS);
    const kml = await inflateEntry(entry, remainingBytes, inflateTask);
    remainingBytes -= kml.length;
    return parseXmlRoute(kml, createSubtask(entryTask, INFLATE_PROGRESS, 1));
  };

  const routes = [await parseEntry(firstEntry, task)];
  if (!hasGeometry(routes[0])) {
    const entryCount = otherEntries.length;
    for (const [index, entry] of otherEntries.entries()) {
      const entryTask = createSubtask(task, index / entryCount, (index + 1) / entryCount);
      routes.push(await parseEntry(entry, entryTask));
    }
  }
  return mergeRoutes(routes);
}

async function listKmlEntries(content: string): Promise<JSZip.JSZipObject[]> {
  const bytes = await convertToBytes(content);
  try {
    const archive = await JSZip.loadAsync(bytes);
    return archive.file(/\.kml$/i).filter(entry => !entry.name.split('/').includes('__MACOSX'));
  } catch (error) {
    throw new ImportError('damagedArchive', error);
  }
}

function mergeRoutes(routes: RouteDocument[]): RouteDocument {
  return {
    ...createRouteDocument('kmz', routes.find(route => route.name !== '')?.name ?? ''),
    groups: routes.flatMap(route => route.groups),
    waypoints: routes.flatMap(route => route.waypoints),
    skippedPointCount: routes.reduce((count, route) => count + route.skippedPointCount, 0),
    skippedShapeCount: routes.reduce((count, route) => count + route.skippedShapeCount, 0),
    hasAddresses: routes.some(route => route.hasAddresses),
    hasNetworkLinks: routes.some(route => route.hasNetworkLinks),
  };
}
