import type { FeatureCollection } from 'geojson';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Returns the standard output, and rejects when the exit code is not 0. */
async function runTool(command: string, commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(command, commandArguments, { maxBuffer: Infinity });
  return stdout;
}

export async function validateXml(path: string, schemaPath: string): Promise<void> {
  await runTool('xmllint', ['--nonet', '--noout', '--schema', schemaPath, path]);
}

/** Returns what GPSBabel read from a GPX file, as GPX of its own. */
export function convertWithGpsBabel(path: string): Promise<string> {
  return runTool('gpsbabel', ['-i', 'gpx', '-f', path, '-o', 'gpx', '-F', '-']);
}

/** Returns what GDAL read from a KML, KMZ or GeoJSON file. */
export async function convertWithGdal(path: string): Promise<FeatureCollection> {
  // By default GDAL reformats a name that looks like a date.
  const config = ['--config', 'OGR_GEOJSON_DATE_AS_STRING', 'YES'];
  return JSON.parse(await runTool('ogr2ogr', [...config, '-f', 'GeoJSON', '/vsistdout/', path]));
}
