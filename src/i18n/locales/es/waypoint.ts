import type { Translation } from '../en';

export const waypoint: Translation['waypoint'] = {};
