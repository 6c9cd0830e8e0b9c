import { groupSegments } from '../../geometry/segmentGroups';
import type { ExportContent } from '../../types/export';
import type { PointColumns } from '../../types/geometry';
import type { SegmentDraft, WaypointDraft } from '../../types/route';
import { encodeDescription } from '../descriptionText';
import { formatInclusion, needsGroupMetadata } from '../groupMetadata';
import { createTimestampFormatter } from '../points/createTimestampFormatter';
import { formatDecimal } from '../points/formatDecimal';
import type { TextWriter } from '../TextWriter';
import { formatTextElement, XML_DECLARATION } from '../xml/formatTextElement';
import { LINE_STYLE, LINE_STYLE_URL } from './lineStyle';

const ROOT_START_TAG =
  '<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">\n';

/** Writes KML 2.2, with one Placemark for each segment group and for each waypoint. */
export async function serializeKml(content: ExportContent, writer: TextWriter): Promise<void> {
  const { name, segments, waypoints } = content;
  writer.writeText(XML_DECLARATION + ROOT_START_TAG);
  writer.writeText(`<Document>${formatTextElement('name', name)}\n${LINE_STYLE}\n`);
  const hasGroupMetadata = needsGroupMetadata(segments);
  for (const group of groupSegments(segments)) {
    await writeGroup(writer, group, hasGroupMetadata);
  }
  await writer.writeItems(waypoints.length, index => formatWaypoint(waypoints[index]));
  writer.writeText('</Document>\n</kml>\n');
}

/** A gx:Track needs a time for every point. Any other line is a LineString, which has no times. */
export function isKmlTrack(points: PointColumns): boolean {
  return !points.time.includes(NaN);
}

async function writeGroup(
  writer: TextWriter,
  group: SegmentDraft[],
  hasGroupMetadata: boolean,
): Promise<void> {
  const [{ name, kind }] = group;
  const lines = group.map(segment => segment.points);
  const containerName = lines.every(isKmlTrack) ? 'gx:MultiTrack' : 'MultiGeometry';
  const hasContainer = lines.length > 1;
  const inclusionData = hasGroupMetadata
    ? formatData('isIncludedInStats', formatInclusion(group))
    : '';

  writer.writeText(`<Placemark>${formatTextElement('name', name)}${LINE_STYLE_URL}`);
  writer.writeText(`<ExtendedData>${formatData('kind', kind)}${inclusionData}</ExtendedData>\n`);
  writer.writeText(hasContainer ? `<${containerName}>\n` : '');
  for (const points of lines) {
    await (isKmlTrack(points) ? writeTrack(writer, points) : writeLineString(writer, points));
  }
  writer.writeText(hasContainer ? `</${containerName}>\n` : '');
  writer.writeText('</Placemark>\n');
}

async function writeTrack(writer: TextWriter, points: PointColumns): Promise<void> {
  const { lat, lon, ele, time } = points;
  const formatTimestamp = createTimestampFormatter();
  const formatWhen = (index: number): string => `<when>${formatTimestamp(time[index])}</when>\n`;
  const formatCoord = (index: number): string =>
    `<gx:coord>${formatTuple(lon[index], lat[index], ele[index], ' ')}</gx:coord>\n`;

  writer.writeText('<gx:Track>\n');
  await writer.writeItems(lat.length, formatWhen, 0.5);
  await writer.writeItems(lat.length, formatCoord, 0.5);
  writer.writeText('</gx:Track>\n');
}

async function writeLineString(writer: TextWriter, { lat, lon, ele }: PointColumns): Promise<void> {
  writer.writeText('<LineString><tessellate>1</tessellate><coordinates>\n');
  await writer.writeItems(
    lat.length,
    index => `${formatTuple(lon[index], lat[index], ele[index], ',')}\n`,
  );
  writer.writeText('</coordinates></LineString>\n');
}

function formatWaypoint({ lat, lon, ele, time, name, description, symbol }: WaypointDraft): string {
  return (
    '<Placemark>' +
    formatTextElement('name', name) +
    formatTextElement('description', encodeDescription(description)) +
    (time ? `<TimeStamp>${formatTextElement('when', time)}</TimeStamp>` : '') +
    (symbol ? `<ExtendedData>${formatData('symbol', symbol)}</ExtendedData>` : '') +
    `<Point><coordinates>${formatTuple(lon, lat, ele ?? NaN, ',')}</coordinates></Point>` +
    '</Placemark>\n'
  );
}

function formatData(name: 'kind' | 'isIncludedInStats' | 'symbol', value: string): string {
  return `<Data name="${name}">${formatTextElement('value', value)}</Data>`;
}

function formatTuple(lon: number, lat: number, ele: number, separator: string): string {
  const position = formatDecimal(lon) + separator + formatDecimal(lat);
  return Number.isNaN(ele) ? position : position + separator + formatDecimal(ele);
}
