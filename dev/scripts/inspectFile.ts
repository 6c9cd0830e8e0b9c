import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { ImportError } from '../../src/formats/ImportError';
import { en } from '../../src/i18n/locales/en';
import { findClimbs } from '../../src/planning/findClimbs';
import { getPace } from '../../src/planning/pace';
import { resampleProfile } from '../../src/planning/resampleProfile';
import { buildTimeline } from '../../src/planning/timeline';
import type { RouteDetail } from '../../src/types/route';
import { createMemoryStorage, type MemoryStorage } from '../standIns/createMemoryStorage';
import { importContent } from '../standIns/importContent';

export type Inspection = Record<string, string | string[] | number | null>;

/** Runs after the import and returns the version of the route to describe. */
export type RouteProcessor = (storage: MemoryStorage, detail: RouteDetail) => Promise<RouteDetail>;

/** Imports the file through the real services and describes the route or the import error. */
export async function inspectFile(
  file: string,
  processRoute?: RouteProcessor,
): Promise<Inspection> {
  const storage = await createMemoryStorage();
  try {
    const content = await readFile(file).catch(error => {
      throw new ImportError('inaccessibleFile', error);
    });
    const detail = await importContent(storage, basename(file), content);
    return {
      file,
      ...(await describeRoute(processRoute ? await processRoute(storage, detail) : detail)),
    };
  } catch (error) {
    if (error instanceof ImportError) {
      return { file, error: en.importing.errorHeadings[error.category] };
    }
    throw error;
  }
}

async function describeRoute({
  route,
  segments,
  waypoints,
  path,
}: RouteDetail): Promise<Inspection> {
  const { distanceM, durationS, gainM, lossM, minEleM, maxEleM } = route.stats;
  const profile = await resampleProfile(path);
  const timeline = await buildTimeline(profile, getPace(route.activityHint, {}));
  return {
    segmentCount: segments.length,
    pointCount: route.pointCount,
    waypointCount: route.waypointCount,
    distanceM: roundToTenth(distanceM),
    durationS,
    gainM: roundToTenth(gainM),
    lossM: roundToTenth(lossM),
    minEleM,
    maxEleM,
    name: route.name,
    waypointNames: waypoints.map(waypoint => waypoint.name),
    estimatedDurationS: Math.round(timeline.durationS),
    climbCount: (await findClimbs(profile)).length,
  };
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
