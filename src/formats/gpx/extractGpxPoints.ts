import { matchRun } from '../points/matchRun';
import { PointCollector } from '../points/PointCollector';
import type { PointRun, RunStart } from '../points/PointRuns';
import { SPACE } from '../xml/XmlScanner';

/** Text that means the same before and after decoding: ASCII without markup or references. */
const COORDINATE = '([+-9]*)';
const FIELD = '([ +-:A-Z]*)';
const IGNORED_TEXT = '[^<&]*';

function buildChildPattern(depth: number, group: number, excluded: string): string {
  const nested =
    depth > 1 ? `(?:${buildChildPattern(depth - 1, group + 1, 'pt')}${IGNORED_TEXT}){0,50}` : '';
  return `<([A-Za-z][\\w:.-]*)(?<!${excluded})(?:>${IGNORED_TEXT}${nested}</\\${group}>| ?/>)`;
}

function buildPointPattern(tagName: string): RegExp {
  const prefix = tagName.slice(0, tagName.indexOf(':') + 1);
  const buildAttributes = (first: string, second: string, quoteGroup: number): string =>
    `${first}=(["'])${COORDINATE}\\${quoteGroup}${SPACE}+${second}=\\${quoteGroup}${COORDINATE}\\${quoteGroup}`;
  const buildField = (name: string): string =>
    `(?:<${prefix}${name}>${FIELD}</${prefix}${name}>${SPACE}*)?`;
  const attributes = `(?:${buildAttributes('lat', 'lon', 1)}|${buildAttributes('lon', 'lat', 4)})`;
  const others = `(?:${buildChildPattern(4, 9, 'pt|ele|time')}${SPACE}*){0,50}?`;
  const content = `${SPACE}*${buildField('ele')}${buildField('time')}${others}`;
  return new RegExp(
    `${SPACE}*<${tagName}${SPACE}+${attributes}${SPACE}*(?:>${content}</${tagName}>|/>)`,
    'y',
  );
}

let cached = { tagName: 'trkpt', pattern: buildPointPattern('trkpt') };

export async function extractGpxPoints(start: RunStart): Promise<PointRun | null> {
  const { tagName } = start;
  if (tagName !== cached.tagName) {
    if (!/^[\w:]{1,50}$/.test(tagName)) {
      return null;
    }
    cached = { tagName, pattern: buildPointPattern(tagName) };
  }
  const points = new PointCollector();
  const endIndex = await matchRun(start, cached.pattern, match =>
    points.appendPoint(match[2] ?? match[6], match[3] ?? match[5], match[7], match[8]),
  );
  return endIndex === null ? null : { endIndex, points };
}
