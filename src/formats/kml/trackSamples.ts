import { sum } from 'd3-array';
import type { TaskOptions } from '../../types/task';
import { throwIfAborted } from '../../utils/CancellationError';
import { forEachChunk, yieldIfDue } from '../../utils/scheduler';
import { matchRun } from '../points/matchRun';
import { parseDecimal } from '../points/parseDecimal';
import { parseTimestamp } from '../points/parseTimestamp';
import { PointCollector } from '../points/PointCollector';
import type { PointRun, PointRuns, RunStart, TrackSamples } from '../points/PointRuns';
import { ASCII_TEXT, SPACE } from '../xml/patterns';
import { findElements, getText, type XmlElement } from '../xml/XmlElement';

const SAMPLES_PER_CHUNK = 2_000;

const WHEN = `<when>(${ASCII_TEXT})</when>`;
const COORD = `<gx:coord>(${ASCII_TEXT})</gx:coord>|<coord>(${ASCII_TEXT})</coord>`;
const ANGLES = `<gx:angles>${ASCII_TEXT}</gx:angles>`;
const SAMPLE = new RegExp(`${SPACE}*(?:${WHEN}|${COORD}|${ANGLES})`, 'y');

/** `lon lat`, with an optional altitude. */
const COORD_VALUES = /^\s*(\S+)\s+(\S+)\s*(\S*)/;

/** Extracts consecutive `when`, `coord` and `angles` elements, in any order. */
export async function extractTrackSamples(start: RunStart): Promise<PointRun | null> {
  const samples: TrackSamples = { timesMs: [], coordValues: [] };
  const endIndex = await matchRun(start, SAMPLE, match => {
    const coordText = match[2] ?? match[3];
    if (coordText !== undefined) {
      appendCoord(samples, coordText);
    } else if (match[1] !== undefined) {
      samples.timesMs.push(parseTimestamp(match[1]));
    }
  });
  return endIndex === null ? null : { endIndex, samples };
}

/** Returns the points of a Track, whose `when` and `coord` elements pair by index. */
export async function readTrack(
  track: XmlElement,
  runs: PointRuns,
  task: TaskOptions,
): Promise<PointCollector> {
  const parts = await listSampleParts(track, runs);
  const timesMs: number[] = [];
  for (const part of parts) {
    await appendValues(timesMs, part.timesMs);
  }

  const points = new PointCollector();
  points.reserveCapacity(sum(parts, ({ coordValues }) => coordValues.length / 3));
  let sampleIndex = 0;
  for (const { coordValues } of parts) {
    const appendPoints = (start: number, end: number): void => {
      throwIfAborted(task.signal);
      for (let index = start; index < end; index++) {
        const lon = coordValues[3 * index];
        const lat = coordValues[3 * index + 1];
        const ele = coordValues[3 * index + 2];
        points.appendPoint(lat, lon, ele, timesMs[sampleIndex++] ?? NaN);
      }
    };
    await forEachChunk(coordValues.length / 3, appendPoints, SAMPLES_PER_CHUNK);
  }
  return points;
}

/** Returns the samples of each extracted run and of each remaining element, in document order. */
async function listSampleParts(track: XmlElement, runs: PointRuns): Promise<TrackSamples[]> {
  const parts: TrackSamples[] = [];
  for (const element of await findElements(track.children, ['when', 'coord'])) {
    parts.push(runs.getRun(element)?.samples ?? readSample(element));
    await yieldIfDue();
  }
  return parts;
}

function readSample(element: XmlElement): TrackSamples {
  const samples: TrackSamples = { timesMs: [], coordValues: [] };
  if (element.name === 'when') {
    samples.timesMs.push(parseTimestamp(getText(element)));
  } else {
    appendCoord(samples, getText(element));
  }
  return samples;
}

function appendCoord({ coordValues }: TrackSamples, text: string): void {
  const match = COORD_VALUES.exec(text);
  coordValues.push(parseDecimal(match?.[1]), parseDecimal(match?.[2]), parseDecimal(match?.[3]));
}

function appendValues(target: number[], values: number[]): Promise<void> {
  return forEachChunk(
    values.length,
    (start, end) => target.push(...values.slice(start, end)),
    SAMPLES_PER_CHUNK,
  );
}
