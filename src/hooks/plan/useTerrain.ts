import { useQuery } from '@tanstack/react-query';
import { findClimbs, type Climb } from '../../planning/findClimbs';
import { resampleProfile, type ResampledSpan } from '../../planning/resampleProfile';
import type { RoutePath } from '../../types/geometry';
import { getObjectId } from '../../utils/getObjectId';

interface Terrain {
  profile: ResampledSpan[];
  climbs: Climb[];
}

/** Returns the part of the plan that depends only on the path; undefined while it is computed. */
export function useTerrain(path: RoutePath): Terrain | undefined {
  return useQuery({
    queryKey: ['terrain', getObjectId(path)],
    queryFn: async () => {
      const profile = await resampleProfile(path);
      return { profile, climbs: await findClimbs(profile) };
    },
    throwOnError: true,
  }).data;
}
