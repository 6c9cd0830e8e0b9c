import JSZip from 'jszip';
import { MAX_INFLATED_SIZE_BYTES } from '../../constants/limits';
import type { TaskOptions } from '../../types/task';
import { createSubtask } from '../../utils/taskSteps';
import { convertToBytes } from '../convertToBytes';
import { ImportError } from '../ImportError';
import { parseXmlRoute } from '../parseXmlRoute';
import { appendRoute, hasGeometry, type RouteDocument } from '../RouteDocument';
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
    remainingBytes -= kml.content.length;
    assertCrcIsListed(content, kml.crc);
    return parseXmlRoute(kml.content, createSubtask(entryTask, INFLATE_PROGRESS, 1));
  };

  const route = await parseEntry(firstEntry, task);
  if (!hasGeometry(route)) {
    const entryCount = otherEntries.length;
    for (const [index, entry] of otherEntries.entries()) {
      const entryTask = createSubtask(task, index / entryCount, (index + 1) / entryCount);
      appendRoute(route, await parseEntry(entry, entryTask));
    }
  }
  return { ...route, sourceFormat: 'kmz' };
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

/**
 * A damaged entry can inflate to well-formed XML with wrong coordinates. jszip keeps the expected
 * checksum private, and its own check inflates every entry without a limit, so this searches for
 * the checksum from the end of the archive, where the ZIP directory lists it.
 */
function assertCrcIsListed(archiveContent: string, crc: number): void {
  const littleEndianBytes = [0, 8, 16, 24].map(shift => (crc >>> shift) & 0xff);
  if (archiveContent.lastIndexOf(String.fromCharCode(...littleEndianBytes)) === -1) {
    throw new ImportError('damagedArchive');
  }
}
