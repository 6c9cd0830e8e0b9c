import type { TaskOptions } from '../types/task';
import { createSubtask } from '../utils/taskSteps';
import { extractPointRuns } from './extractPointRuns';
import { parseGpx } from './gpx/parseGpx';
import { parseKml } from './kml/parseKml';
import type { RouteDocument } from './RouteDocument';
import { decodeXml, isUtf16 } from './xml/decodeXml';
import { parseXml } from './xml/parseXml';

/** The progress at which the element tree is complete and its conversion starts. */
const TREE_PROGRESS = 0.9;

/** Parses a GPX or KML file from a binary string. The root element selects the format. */
export async function parseXmlRoute(content: string, task: TaskOptions): Promise<RouteDocument> {
  // Markup and numbers are ASCII bytes in every encoding but UTF-16, so points are extracted
  // without decoding them.
  const isDecodedFirst = isUtf16(content);
  const source = isDecodedFirst ? await decodeXml(content) : content;
  const { remainder, runs, extractedFraction } = await extractPointRuns(
    source,
    createSubtask(task, 0, TREE_PROGRESS),
  );
  const root = await parseXml(
    isDecodedFirst ? remainder : await decodeXml(remainder),
    createSubtask(task, extractedFraction * TREE_PROGRESS, TREE_PROGRESS),
  );
  const parse = root.name === 'gpx' ? parseGpx : parseKml;
  return parse(root, runs, createSubtask(task, TREE_PROGRESS, 1));
}
