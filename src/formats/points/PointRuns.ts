import { assertWithinCapacity } from '../assertWithinCapacity';
import type { XmlElement } from '../xml/XmlElement';
import type { PointCollector } from './PointCollector';

const MAX_RUN_COUNT = 50_000;

/** The values of a KML Track's `when` and `coord` elements, which pair by index. */
export interface TrackSamples {
  timesMs: number[];
  /** The longitude, latitude and elevation of each `coord` in turn. */
  coordValues: number[];
}

/** The content of consecutive sibling elements that were extracted from a document. */
export interface PointRun {
  /** Where the last element ends in the source. */
  endIndex: number;
  points?: PointCollector;
  samples?: TrackSamples;
}

/** The start tag at which a run may begin. */
export interface RunStart {
  source: string;
  /** The qualified name. */
  tagName: string;
  tagIndex: number;
  contentIndex: number;
  /** Reports progress up to a source index, yields, and throws if the import was cancelled. */
  finishBatch(index: number): Promise<void>;
}

/** Returns null when the element at start is irregular and must be left to the XML parser. */
export type ExtractRun = (start: RunStart) => Promise<PointRun | null>;

/** Links extracted runs to the placeholder elements that replace them. */
export class PointRuns {
  private readonly runsById = new Map<string | undefined, PointRun>();
  /** Random, so that no element of the file can pass for a placeholder. */
  private readonly idPrefix = Math.random().toString(36);
  private pointCount = 0;

  /** Each run has a fixed cost in memory, so further points are left to the XML parser. */
  get isFull(): boolean {
    return this.runsById.size >= MAX_RUN_COUNT;
  }

  /** Stores run and returns the XML of its placeholder. */
  addRun(tagName: string, run: PointRun): string {
    this.pointCount += run.points?.pointCount ?? 0;
    assertWithinCapacity('points', this.pointCount);
    const id = `${this.idPrefix}-${this.runsById.size}`;
    this.runsById.set(id, run);
    return `<${tagName} run="${id}"/>`;
  }

  /** Returns undefined when element is not a placeholder. */
  getRun(element: XmlElement): PointRun | undefined {
    return this.runsById.get(element.attributes?.run);
  }
}
