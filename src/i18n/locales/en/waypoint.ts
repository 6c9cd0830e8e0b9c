export const waypoint = {};
