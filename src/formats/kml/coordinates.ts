import { PointCollector } from '../points/PointCollector';
import type { PointRun, RunStart } from '../points/PointRuns';

const TUPLE = /([^\s,]+)(?:\s*,\s*([^\s,]*)(?:\s*,\s*([^\s,]*))?)?/g;

export async function parseCoordinates(
  text: string,
  finishBatch: (index: number) => Promise<void>,
): Promise<PointCollector> {
  const points = new PointCollector();
  let tupleCount = 0;
  for (const match of text.matchAll(TUPLE)) {
    points.appendPoint(match[2], match[1], match[3]);
    if (++tupleCount % 2000 === 0) {
      await finishBatch(match.index);
    }
  }
  return points;
}

export async function extractCoordinates(start: RunStart): Promise<PointRun | null> {
  const { source, contentIndex } = start;
  const endTag = `</${start.tagName}>`;
  const endTagIndex = source.indexOf('<', contentIndex);
  const text = source.slice(contentIndex, endTagIndex);
  if (
    !source.startsWith(`<${start.tagName}>`, start.tagIndex) ||
    !source.startsWith(endTag, endTagIndex) ||
    /[&\x80-\uffff]/.test(text)
  ) {
    return null;
  }
  const points = await parseCoordinates(text, index => start.finishBatch(contentIndex + index));
  return { endIndex: endTagIndex + endTag.length, points };
}
