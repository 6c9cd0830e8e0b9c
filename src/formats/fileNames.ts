/** `.gpx`, `.kml` or `.kmz`, with the suffixes that browsers add: `.gpx.xml`, `.gpx (1)`. */
const ROUTE_EXTENSION = /\.(?:gpx|kml|kmz)(?: ?\(\d+\))?(?:\.xml(?: ?\(\d+\))?)?$/i;

/**
 * One word after the last dot, in a single letter case. "Tour 12.5 km", "Tour 12.5km", "4.7.2026"
 * and "St.Anton" therefore have no extension.
 */
const ANY_EXTENSION = /\.(?:[a-z][a-z\d]{0,9}|[A-Z][A-Z\d]{0,9}|7z|3gp)(?: ?\(\d+\))?$/;

/** A file without a name or an extension is accepted, because its content selects the parser. */
export function isSupportedFileName(name: string | null): boolean {
  return name === null || ROUTE_EXTENSION.test(name) || !ANY_EXTENSION.test(name);
}

export function removeRouteExtension(name: string): string {
  return name.replace(ROUTE_EXTENSION, '').replace(/\.$/, '').trim();
}
