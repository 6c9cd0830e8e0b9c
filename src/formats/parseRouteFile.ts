import type { ParsedRoute } from '../types/parsedRoute';
import { throwIfAborted } from '../utils/CancellationError';
import { throttleProgress } from '../utils/taskSteps';
import { buildParsedRoute, type FallbackNames, type ParseOptions } from './buildParsedRoute';
import { ImportError } from './ImportError';
import { parseKmz } from './kmz/parseKmz';
import { parseXmlRoute } from './parseXmlRoute';

export type { FallbackNames, ParseOptions };

const ZIP_SIGNATURE = 'PK';

/**
 * Parses a GPX, KML or KMZ file and applies every import rule.
 * @param content A binary string: one character for each byte of the file.
 * @throws ImportError, or CancellationError once options.signal is aborted.
 */
export async function parseRouteFile(content: string, options: ParseOptions): Promise<ParsedRoute> {
  if (content === '') {
    throw new ImportError('emptyFile');
  }
  const parse = content.startsWith(ZIP_SIGNATURE) ? parseKmz : parseXmlRoute;
  const route = await parse(content, throttleProgress(options));
  const parsedRoute = await buildParsedRoute(route, options);
  throwIfAborted(options.signal);
  options.onProgress?.(1);
  return parsedRoute;
}
