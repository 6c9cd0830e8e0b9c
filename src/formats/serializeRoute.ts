import { countPoints } from '../geometry/points';
import type { ExportContent, ExportFormat } from '../types/export';
import type { TaskOptions } from '../types/task';
import { serializeGeoJson } from './geojson/serializeGeoJson';
import { serializeGpx } from './gpx/serializeGpx';
import { serializeKml } from './kml/serializeKml';
import { TextWriter, type ByteSink } from './TextWriter';
import { serializeZip, type ZipEntry } from './zip/serializeZip';

const TEXT_SERIALIZERS = { gpx: serializeGpx, kml: serializeKml, geojson: serializeGeoJson };

/**
 * Passes the file to sink in chunks.
 * @throws CancellationError once task.signal is aborted.
 */
export async function serializeRoute(
  content: ExportContent,
  format: ExportFormat,
  sink: ByteSink,
  task: TaskOptions = {},
): Promise<void> {
  if (format === 'kmz') {
    const entry: ZipEntry = {
      name: 'doc.kml',
      writeContent: (entrySink, entryTask) => serializeRoute(content, 'kml', entrySink, entryTask),
    };
    return serializeZip([entry], sink, task);
  }
  const itemCount = countPoints(content.segments) + content.waypoints.length;
  const writer = new TextWriter(sink, itemCount, task);
  await TEXT_SERIALIZERS[format](content, writer);
  await writer.flushBuffer();
}
