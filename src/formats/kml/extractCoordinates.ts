import { PointCollector } from '../points/PointCollector';
import type { PointRun, RunStart } from '../points/PointRuns';

const BATCH_LENGTH = 32 * 1024;
const MAX_TUPLE_LENGTH = 256;

/** White space between two tuples, as opposed to white space beside a comma. */
const TUPLE_SEPARATOR = /(?<=\d)\s+(?=[-\d])/g;

/** Extracts a `coordinates` element that holds nothing but tuples of plain decimal numbers. */
export async function extractCoordinates(start: RunStart): Promise<PointRun | null> {
  const { source, tagName, tagIndex, contentIndex } = start;
  const endTag = `</${tagName}>`;
  if (!source.startsWith(`<${tagName}>`, tagIndex)) {
    return null;
  }
  const points = new PointCollector();
  let index = contentIndex;
  while (!source.startsWith(endTag, index)) {
    const batch = readBatch(source, index);
    const tuples = batch && parseTuples(batch);
    if (!tuples || !appendTuples(points, tuples)) {
      return null;
    }
    index += batch.length;
    await start.finishBatch(index);
  }
  return { endIndex: index + endTag.length, points };
}

/** Returns whole tuples from index on, up to the next tag or about BATCH_LENGTH characters. */
function readBatch(source: string, index: number): string | null {
  const text = source.slice(index, index + BATCH_LENGTH + MAX_TUPLE_LENGTH);
  const tagOffset = text.indexOf('<');
  if (tagOffset !== -1) {
    return text.slice(0, tagOffset);
  }
  const separatorOffset = text.slice(BATCH_LENGTH).search(TUPLE_SEPARATOR);
  return separatorOffset === -1 ? null : text.slice(0, BATCH_LENGTH + separatorOffset);
}

/**
 * Reads `1,2 3,4` as the JSON `[[1,2],[3,4]]`. Without a JIT compiler, the native JSON parser is
 * more than twice as fast as splitting the text in JavaScript.
 */
function parseTuples(batch: string): unknown[][] | null {
  if (batch.includes(']')) {
    return null;
  }
  const text = batch.trim();
  // Most files repeat one separator, and a string is replaced much faster than a pattern.
  const firstSeparator = /\s+/.exec(text)?.[0] ?? ' ';
  return parseAsJson(text, firstSeparator) ?? parseAsJson(text, TUPLE_SEPARATOR);
}

function parseAsJson(text: string, separator: string | RegExp): unknown[][] | null {
  try {
    return JSON.parse(`[[${text.replaceAll(separator, '],[')}]]`);
  } catch {
    return null;
  }
}

/** Returns false at the first tuple that is not two or three numbers. */
function appendTuples(points: PointCollector, tuples: unknown[][]): boolean {
  for (let index = 0; index < tuples.length; index++) {
    const tuple = tuples[index];
    const valueCount = tuple.length;
    const lon = tuple[0];
    const lat = tuple[1];
    const ele = valueCount === 3 ? tuple[2] : NaN;
    if (
      typeof lon !== 'number' ||
      typeof lat !== 'number' ||
      typeof ele !== 'number' ||
      valueCount > 3
    ) {
      return false;
    }
    points.appendPoint(lat, lon, ele, NaN);
  }
  return true;
}
