import type { TaskOptions } from '../types/task';
import { yieldOrCancel } from '../utils/taskSteps';
import { extractGpxPoints } from './gpx/extractGpxPoints';
import { extractCoordinates } from './kml/extractCoordinates';
import { extractTrackSamples } from './kml/trackSamples';
import { PointRuns, type ExtractRun } from './points/PointRuns';
import { XmlScanner } from './xml/XmlScanner';

/** Keyed by the local names of the parent and of the first element of a run. */
const EXTRACTORS = new Map<string, ExtractRun>([
  ['trkseg/trkpt', extractGpxPoints],
  ['rte/rtept', extractGpxPoints],
  ['RoutePointExtension/rpt', extractGpxPoints],
  ['LineString/coordinates', extractCoordinates],
  ['LinearRing/coordinates', extractCoordinates],
  ['Track/when', extractTrackSamples],
  ['Track/coord', extractTrackSamples],
]);

const TOKENS_PER_YIELD = 200;

interface Extraction {
  /** The source with a placeholder element in place of each run. */
  remainder: string;
  runs: PointRuns;
  /** The fraction of the source that the runs covered. Progress stops at this value. */
  extractedFraction: number;
}

/**
 * Reads the regular points, which are nearly all of a large file, straight from the source, so
 * that the much slower XML parser receives only the remainder. The result of an import is the same
 * with and without this step.
 */
export async function extractPointRuns(source: string, task: TaskOptions): Promise<Extraction> {
  const scanner = new XmlScanner(source);
  const runs = new PointRuns();
  const remainderParts: string[] = [];
  let remainderIndex = 0;
  let extractedLength = 0;
  const finishBatch = (index: number): Promise<void> => {
    task.onProgress?.((extractedLength + index - scanner.tokenIndex) / source.length);
    return yieldOrCancel(task);
  };

  for (let tokenCount = 1; !runs.isFull; tokenCount++) {
    const kind = scanner.readToken();
    if (kind === 'endOfText' || kind === 'invalid') {
      break;
    }
    const { tagName, tokenIndex: tagIndex, position: contentIndex } = scanner;
    const extractRun = kind === 'startTag' && findExtractor(scanner);
    const run =
      extractRun && (await extractRun({ source, tagName, tagIndex, contentIndex, finishBatch }));
    if (run) {
      remainderParts.push(source.slice(remainderIndex, tagIndex), runs.addRun(tagName, run));
      remainderIndex = run.endIndex;
      extractedLength += run.endIndex - tagIndex;
      scanner.skipElements(run.endIndex);
    }
    if (extractRun || tokenCount % TOKENS_PER_YIELD === 0) {
      await yieldOrCancel(task);
    }
  }

  remainderParts.push(source.slice(remainderIndex));
  const extractedFraction = extractedLength / Math.max(source.length, 1);
  return { remainder: remainderParts.join(''), runs, extractedFraction };
}

function findExtractor({ ancestors, tagName }: XmlScanner): ExtractRun | undefined {
  return EXTRACTORS.get(`${getLocalName(ancestors.at(-1) ?? '')}/${getLocalName(tagName)}`);
}

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}
