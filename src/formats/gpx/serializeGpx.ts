import { groupSegments } from '../../geometry/segmentGroups';
import type { ExportContent } from '../../types/export';
import type { PointColumns } from '../../types/geometry';
import type { SegmentDraft, WaypointDraft } from '../../types/route';
import { encodeDescription } from '../descriptionText';
import { needsGroupMetadata } from '../groupMetadata';
import { createTimestampFormatter } from '../points/createTimestampFormatter';
import { formatDecimal } from '../points/formatDecimal';
import type { TextWriter } from '../TextWriter';
import { formatTextElement, XML_DECLARATION } from '../xml/formatTextElement';
import { formatGroupExtensions } from './groupExtensions';

const ROOT_START_TAG =
  '<gpx version="1.1" creator="Crestline" xmlns="http://www.topografix.com/GPX/1/1"' +
  ' xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"' +
  ' xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">\n';

/** Writes GPX 1.1, whose schema puts waypoints first, then routes, then tracks. */
export async function serializeGpx(content: ExportContent, writer: TextWriter): Promise<void> {
  const { name, activityHint, segments, waypoints } = content;
  const typeElement = activityHint === 'unknown' ? '' : formatTextElement('type', activityHint);
  const hasGroupMetadata = needsGroupMetadata(segments);
  const formatGroupHeader = (group: SegmentDraft[]): string =>
    formatTextElement('name', group[0].name) +
    typeElement +
    (hasGroupMetadata ? formatGroupExtensions(group) : '');

  writer.writeText(XML_DECLARATION + ROOT_START_TAG);
  writer.writeText(`<metadata>${formatTextElement('name', name)}</metadata>\n`);
  await writer.writeItems(waypoints.length, index => formatWaypoint(waypoints[index]));

  for (const segment of segments.filter(({ kind }) => kind === 'route')) {
    writer.writeText(`<rte>${formatGroupHeader([segment])}\n`);
    await writePoints(writer, 'rtept', segment.points);
    writer.writeText('</rte>\n');
  }

  for (const group of groupSegments(segments.filter(({ kind }) => kind === 'track'))) {
    writer.writeText(`<trk>${formatGroupHeader(group)}\n`);
    for (const { points } of group) {
      writer.writeText('<trkseg>\n');
      await writePoints(writer, 'trkpt', points);
      writer.writeText('</trkseg>\n');
    }
    writer.writeText('</trk>\n');
  }
  writer.writeText('</gpx>\n');
}

function writePoints(
  writer: TextWriter,
  tagName: 'rtept' | 'trkpt',
  { lat, lon, ele, time }: PointColumns,
): Promise<void> {
  const formatTimestamp = createTimestampFormatter();
  return writer.writeItems(
    lat.length,
    index =>
      formatStartTag(tagName, lat[index], lon[index]) +
      (Number.isNaN(ele[index]) ? '' : `<ele>${formatDecimal(ele[index])}</ele>`) +
      (Number.isNaN(time[index]) ? '' : `<time>${formatTimestamp(time[index])}</time>`) +
      `</${tagName}>\n`,
  );
}

function formatWaypoint({ lat, lon, ele, time, name, description, symbol }: WaypointDraft): string {
  return (
    formatStartTag('wpt', lat, lon) +
    (ele === null ? '' : `<ele>${formatDecimal(ele)}</ele>`) +
    formatTextElement('time', time) +
    formatTextElement('name', name) +
    formatTextElement('desc', encodeDescription(description)) +
    formatTextElement('sym', symbol) +
    '</wpt>\n'
  );
}

/** The schema's longitude range includes -180 and excludes 180. */
function formatStartTag(tagName: string, lat: number, lon: number): string {
  return `<${tagName} lat="${formatDecimal(lat)}" lon="${formatDecimal(lon === 180 ? -180 : lon)}">`;
}
