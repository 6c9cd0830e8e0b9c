import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { getExportContent } from '../../../src/services/export/exportContent';
import { exportRoute } from '../../../src/services/export/exportRoute';
import type { ExportFormat } from '../../../src/types/export';
import type { SourceFormat } from '../../../src/types/route';
import { createMemoryStorage } from '../../standIns/createMemoryStorage';
import { importContent } from '../../standIns/importContent';
import { assertSameRoute } from './assertSameRoute';
import { convertWithGdal, convertWithGpsBabel, validateXml } from './externalTools';
import { predictReimport } from './predictReimport';
import { assertSameOutline, getGeoJsonOutline, getRouteOutline } from './RouteOutline';

const MAX_MESSAGE_LENGTH = 1_000;

/** Exports file to `<outputStem>.<format>` in every format and describes each failed check. */
export async function checkFileExports(
  file: string,
  outputStem: string,
  schemaDirectory: string,
): Promise<string[]> {
  const storage = await createMemoryStorage();
  const detail = await importContent(storage, basename(file), await readFile(file));
  const getPath = (format: ExportFormat): string => `${outputStem}.${format}`;
  for (const format of ['gpx', 'kml', 'kmz', 'geojson'] as const) {
    const { path } = await exportRoute(storage, getExportContent(detail), { format });
    const content = await storage.fileSystem.getFile(path).arrayBuffer();
    await writeFile(getPath(format), Buffer.from(content));
  }

  async function checkReimport(format: SourceFormat): Promise<void> {
    const actual = await importContent(
      storage,
      `export.${format}`,
      await readFile(getPath(format)),
    );
    assertSameRoute(actual, await predictReimport(detail, format));
  }

  async function checkGpsBabel(): Promise<void> {
    const gpx = await convertWithGpsBabel(getPath('gpx'));
    const actual = await importContent(storage, 'converted.gpx', gpx);
    const expected = await predictReimport(detail, 'gpx');
    assertSameOutline(getRouteOutline(actual), getRouteOutline(expected));
    assert.equal(actual.route.stats.durationS, expected.route.stats.durationS);
  }

  async function checkGdal(format: ExportFormat): Promise<void> {
    const collection = await convertWithGdal(getPath(format));
    assertSameOutline(getGeoJsonOutline(collection), getRouteOutline(detail));
  }

  const checks: Record<string, () => Promise<void>> = {
    'GPX schema': () => validateXml(getPath('gpx'), join(schemaDirectory, 'gpx.xsd')),
    'KML schema': () => validateXml(getPath('kml'), join(schemaDirectory, 'kml22gx.xsd')),
    'GPX in GPSBabel': checkGpsBabel,
    'KML in GDAL': () => checkGdal('kml'),
    'KMZ in GDAL': () => checkGdal('kmz'),
    'GeoJSON in GDAL': () => checkGdal('geojson'),
    'GPX re-import': () => checkReimport('gpx'),
    'KML re-import': () => checkReimport('kml'),
    'KMZ re-import': () => checkReimport('kmz'),
  };
  const failures: string[] = [];
  for (const [label, runCheck] of Object.entries(checks)) {
    await runCheck().catch((error: Error) => {
      failures.push(`${label}: ${error.message.slice(0, MAX_MESSAGE_LENGTH)}`);
    });
  }
  return failures;
}
