import type { ExportContent } from '../../types/export';
import type { PointColumns } from '../../types/geometry';
import type { SegmentDraft, WaypointDraft } from '../../types/route';
import { hasKnownValue } from '../../geometry/hasKnownValue';
import { createTimestampFormatter } from '../points/createTimestampFormatter';
import type { TextWriter } from '../TextWriter';

/** Writes an RFC 7946 FeatureCollection, with one Feature for each segment and each waypoint. */
export async function serializeGeoJson(content: ExportContent, writer: TextWriter): Promise<void> {
  const { name, segments, waypoints } = content;
  writer.writeText(`{"type":"FeatureCollection","name":${JSON.stringify(name)},"features":[`);
  for (const [index, segment] of segments.entries()) {
    writer.writeText(`${getSeparator(index)}\n`);
    await writeSegment(writer, segment);
  }
  await writer.writeItems(
    waypoints.length,
    index => `${getSeparator(segments.length + index)}\n${formatWaypoint(waypoints[index])}`,
  );
  writer.writeText('\n]}\n');
}

async function writeSegment(writer: TextWriter, segment: SegmentDraft): Promise<void> {
  const { name, kind, groupIndex, points } = segment;
  const hasTime = await hasKnownValue(points.time);
  const progressWeight = hasTime ? 0.5 : 1;

  writer.writeText('{"type":"Feature","properties":{');
  writer.writeText(name ? `"name":${JSON.stringify(name)},` : '');
  writer.writeText(`"kind":"${kind}","groupIndex":${groupIndex}`);
  if (hasTime) {
    // RFC 7946 has no member for times. This one is the convention of togeojson.
    writer.writeText(',"coordinateProperties":{"times":[');
    await writeTimes(writer, points, progressWeight);
    writer.writeText(']}');
  }
  writer.writeText('},"geometry":');
  await writeGeometry(writer, points, progressWeight);
  writer.writeText('}');
}

function writeTimes(
  writer: TextWriter,
  { time }: PointColumns,
  progressWeight: number,
): Promise<void> {
  const formatTimestamp = createTimestampFormatter();
  const formatItem = (index: number): string =>
    getSeparator(index) +
    (Number.isNaN(time[index]) ? 'null' : `"${formatTimestamp(time[index])}"`);
  return writer.writeItems(time.length, formatItem, progressWeight);
}

/** A LineString needs two positions, so a segment with one point is a Point. */
async function writeGeometry(
  writer: TextWriter,
  { lat, lon, ele }: PointColumns,
  progressWeight: number,
): Promise<void> {
  const isLine = lat.length > 1;
  const formatItem = (index: number): string =>
    getSeparator(index) + formatPosition(lon[index], lat[index], ele[index]);

  writer.writeText(
    isLine ? '{"type":"LineString","coordinates":[' : '{"type":"Point","coordinates":',
  );
  await writer.writeItems(lat.length, formatItem, progressWeight);
  writer.writeText(isLine ? ']}' : '}');
}

function formatWaypoint({ lat, lon, ele, time, name, description, symbol }: WaypointDraft): string {
  // JSON.stringify omits the properties that are undefined.
  const properties = JSON.stringify({
    name,
    kind: 'waypoint',
    description: description || undefined,
    symbol: symbol ?? undefined,
    time: time ?? undefined,
  });
  const geometry = `{"type":"Point","coordinates":${formatPosition(lon, lat, ele ?? NaN)}}`;
  return `{"type":"Feature","properties":${properties},"geometry":${geometry}}`;
}

function formatPosition(lon: number, lat: number, ele: number): string {
  return Number.isNaN(ele) ? `[${lon},${lat}]` : `[${lon},${lat},${ele}]`;
}

function getSeparator(itemIndex: number): string {
  return itemIndex === 0 ? '' : ',';
}
