import type { TaskOptions } from '../../types/task';
import { throwIfAborted } from '../../utils/CancellationError';
import { forEachChunk } from '../../utils/scheduler';
import { matchRun } from '../points/matchRun';
import { PointCollector } from '../points/PointCollector';
import type { PointRun, PointRuns, RunStart, TrackSamples } from '../points/PointRuns';
import { findElements, getText, type XmlElement } from '../xml/XmlElement';
import { SPACE } from '../xml/XmlScanner';

const SAMPLES_PER_CHUNK = 2_000;

/** ASCII without markup or references, which means the same before and after decoding. */
const TEXT = '[ +-:A-Za-z]*';
const WHEN = `<when>(${TEXT})</when>`;
const COORD = `<gx:coord>(${TEXT})</gx:coord>|<coord>(${TEXT})</coord>`;
const ANGLES = `<gx:angles>${TEXT}</gx:angles>`;
const SAMPLE = new RegExp(`${SPACE}*(?:${WHEN}|${COORD}|${ANGLES})`, 'y');

/** Extracts consecutive `when`, `coord` and `angles` elements, in any order. */
export async function extractTrackSamples(start: RunStart): Promise<PointRun | null> {
  const whenTexts: string[] = [];
  const coordTexts: string[] = [];
  const endIndex = await matchRun(start, SAMPLE, match => {
    const coordText = match[2] ?? match[3];
    if (coordText !== undefined) {
      coordTexts.push(coordText);
    } else if (match[1] !== undefined) {
      whenTexts.push(match[1]);
    }
  });
  return endIndex === null ? null : { endIndex, samples: { whenTexts, coordTexts } };
}

/** Returns the points of a Track, whose `when` and `coord` elements pair by index. */
export async function readTrack(
  track: XmlElement,
  runs: PointRuns,
  task: TaskOptions,
): Promise<PointCollector> {
  const { whenTexts, coordTexts } = await collectSamples(track, runs);
  const points = new PointCollector();
  const appendPoints = (start: number, end: number): void => {
    throwIfAborted(task.signal);
    for (let index = start; index < end; index++) {
      const values = coordTexts[index].trim().split(/\s+/, 3);
      points.appendPoint(values[1], values[0], values[2], whenTexts[index]);
    }
  };
  await forEachChunk(coordTexts.length, appendPoints, SAMPLES_PER_CHUNK);
  return points;
}

async function collectSamples(track: XmlElement, runs: PointRuns): Promise<TrackSamples> {
  const samples: TrackSamples = { whenTexts: [], coordTexts: [] };
  for (const element of await findElements(track.children, ['when', 'coord'])) {
    const { whenTexts, coordTexts } = runs.getRun(element)?.samples ?? {
      whenTexts: element.name === 'when' ? [getText(element)] : [],
      coordTexts: element.name === 'coord' ? [getText(element)] : [],
    };
    await appendTexts(samples.whenTexts, whenTexts);
    await appendTexts(samples.coordTexts, coordTexts);
  }
  return samples;
}

function appendTexts(target: string[], texts: string[]): Promise<void> {
  return forEachChunk(
    texts.length,
    (start, end) => target.push(...texts.slice(start, end)),
    SAMPLES_PER_CHUNK,
  );
}
