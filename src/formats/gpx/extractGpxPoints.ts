import { matchRun } from '../points/matchRun';
import { PointCollector } from '../points/PointCollector';
import type { PointRun, RunStart } from '../points/PointRuns';
import { ASCII_TEXT, SPACE } from '../xml/patterns';

const COORDINATE = '[+-9]*';
const IGNORED_TEXT = '[^<&]*';
/** Bounded, which also bounds the backtracking stack of the regular expression engine. */
const REPEATED = '{0,50}?';
/** A name that can be inserted into a pattern without escaping. */
const SIMPLE_TAG_NAME = /^[\w:]{1,50}$/;

/** The name endings of elements that must not be skipped: wpt and rpt at any depth, and fields. */
const POINT_ENDING = 'pt';
const FIELD_ENDINGS = `${POINT_ENDING}|ele|time`;

/** `lat="47.2" lon="11.4"`. Captures the quote, as group quoteGroup, and the two values. */
function buildAttributesPattern(first: string, second: string, quoteGroup: number): string {
  const quote = `\\${quoteGroup}`;
  return `${first}=(["'])(${COORDINATE})${quote}${SPACE}+${second}=${quote}(${COORDINATE})${quote}`;
}

/**
 * A well-formed element without attributes, up to `depth` levels deep. Each level captures its
 * name, from group nameGroup on, to match its end tag.
 */
function buildSkippedPattern(depth: number, nameGroup: number, excludedEndings: string): string {
  const name = `([A-Za-z][\\w:.-]*)(?<!${excludedEndings})`;
  const children =
    depth > 1
      ? `(?:${buildSkippedPattern(depth - 1, nameGroup + 1, POINT_ENDING)}${SPACE}*)${REPEATED}`
      : '';
  return `<${name}(?:>${IGNORED_TEXT}${children}</\\${nameGroup}>| ?/>)`;
}

/**
 * Matches one regular point. Every part of its content is optional.
 *
 *     <trkpt lat="47.2" lon="11.4">             groups 2 and 3, or 6 and 5 if lon is first
 *       <ele>580.1</ele>                        group 7, or 10 if it follows time
 *       <name>TP001</name>                      skipped
 *       <time>2026-07-04T07:00:00Z</time>       group 9
 *       <extensions><hr>120</hr></extensions>   skipped
 *     </trkpt>
 */
function buildPointPattern(tagName: string): RegExp {
  const prefix = tagName.slice(0, tagName.indexOf(':') + 1);
  const latFirst = buildAttributesPattern('lat', 'lon', 1);
  const lonFirst = buildAttributesPattern('lon', 'lat', 4);
  const ele = `(?:<${prefix}ele>(${ASCII_TEXT})</${prefix}ele>${SPACE}*)?`;
  const time = `<${prefix}time>(${ASCII_TEXT})</${prefix}time>${SPACE}*`;
  const flatChildren = `(?:${buildSkippedPattern(1, 8, FIELD_ENDINGS)}${SPACE}*)${REPEATED}`;
  const nestedChildren = `(?:${buildSkippedPattern(4, 11, FIELD_ENDINGS)}${SPACE}*)${REPEATED}`;

  const startTag = `<${tagName}${SPACE}+(?:${latFirst}|${lonFirst})${SPACE}*`;
  const content = `${SPACE}*${ele}(?:${flatChildren}${time}${ele})?${nestedChildren}`;
  return new RegExp(`${SPACE}*${startTag}(?:>${content}</${tagName}>|/>)`, 'y');
}

let lastCompiled: { tagName: string; pattern: RegExp } | undefined;

/** Extracts consecutive regular trkpt, rtept or rpt elements. */
export async function extractGpxPoints(start: RunStart): Promise<PointRun | null> {
  const { tagName } = start;
  if (!SIMPLE_TAG_NAME.test(tagName)) {
    return null;
  }
  if (lastCompiled?.tagName !== tagName) {
    lastCompiled = { tagName, pattern: buildPointPattern(tagName) };
  }
  const points = new PointCollector();
  const endIndex = await matchRun(start, lastCompiled.pattern, match => {
    const lat = match[2] ?? match[6];
    const lon = match[3] ?? match[5];
    const ele = match[7] ?? match[10];
    points.appendTextPoint(lat, lon, ele, match[9]);
  });
  return endIndex === null ? null : { endIndex, points };
}
