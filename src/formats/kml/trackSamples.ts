import type { TaskOptions } from '../../types/task';
import { throwIfAborted } from '../../utils/CancellationError';
import { forEachChunk } from '../../utils/scheduler';
import { matchRun } from '../points/matchRun';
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
      const match = COORD_VALUES.exec(coordTexts[index]);
      points.appendTextPoint(match?.[2], match?.[1], match?.[3], whenTexts[index]);
    }
  };
  await forEachChunk(coordTexts.length, appendPoints, SAMPLES_PER_CHUNK);
  return points;
}

async function collectSamples(track: XmlElement, runs: PointRuns): Promise<TrackSamples> {
  const samples: TrackSamples = { whenTexts: [], coordTexts: [] };
  for (const element of await findElements(track.children, ['when', 'coord'])) {
    const extractedSamples = runs.getRun(element)?.samples;
    if (extractedSamples) {
      await appendTexts(samples.whenTexts, extractedSamples.whenTexts);
      await appendTexts(samples.coordTexts, extractedSamples.coordTexts);
    } else {
      const texts = element.name === 'when' ? samples.whenTexts : samples.coordTexts;
      await appendTexts(texts, [getText(element)]);
    }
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
