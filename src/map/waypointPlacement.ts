import { least } from 'd3-array';
import type { Coordinate } from '../types/geometry';
import type { Waypoint } from '../types/route';
import { clamp } from '../utils/math';
import { forEachChunk } from '../utils/scheduler';
import { isOverlapping, type MarkerBox, type Rectangle } from './markerBoxes';
import { createScreenProjection, type MapPoint, type Viewport } from './mercator';

/** The dimensions of WaypointMarker, in points. */
export const PIN_WIDTH = 28;
export const PIN_HEIGHT = 35;
export const MAX_LABEL_WIDTH = 136;
const LABEL_HEIGHT = 22;
const LABEL_PADDING = 16;
const MEAN_CHARACTER_WIDTH = 6.8;

const MAX_PIN_COUNT = 40;
/** Keeps the map and the dots readable between pins when most waypoints get none. */
const DENSE_PIN_SPACING = 22;
const DOT_TOUCH_RADIUS = 22;
const CHUNK_SIZE = 1_000;

export interface WaypointPlacement {
  waypoint: Waypoint;
  showsLabel: boolean;
}

interface ProjectedWaypoint extends MapPoint {
  waypoint: Waypoint;
}

/**
 * Chooses at most MAX_PIN_COUNT pins that overlap neither each other nor obstacles, and the labels
 * that fit between them. The selected waypoint comes first and always has its label.
 */
export async function placeWaypoints(
  waypoints: Waypoint[],
  viewport: Viewport,
  selectedWaypointId: string | null,
  obstacles: Rectangle[] = [],
): Promise<WaypointPlacement[]> {
  const isSelected = ({ waypoint }: ProjectedWaypoint): boolean =>
    waypoint.id === selectedWaypointId;
  const hasRoom = (pin: ProjectedWaypoint): boolean =>
    // A short list keeps its pins outside the view too, so that they are there during a pan.
    (waypoints.length <= MAX_PIN_COUNT || isInView(pin, viewport)) &&
    !obstacles.some(obstacle => isOverlapping(getPinRectangle(pin), obstacle));
  const candidates = await projectWaypoints(
    waypoints,
    viewport,
    pin => isSelected(pin) || hasRoom(pin),
  );
  const isDense = candidates.length > MAX_PIN_COUNT;
  // The repeated entry overlaps itself and is dropped.
  const rankedCandidates = candidates.filter(isSelected).concat(candidates);
  const pins = await selectDisjoint(
    rankedCandidates,
    isDense ? getSpacedRectangle : getPinRectangle,
  );
  const labelledPins = await selectDisjoint(pins, getLabelRectangle, [
    ...obstacles,
    ...pins.map(getPinRectangle),
  ]);
  return pins.map(pin => ({
    waypoint: pin.waypoint,
    showsLabel: isSelected(pin) || labelledPins.includes(pin),
  }));
}

/** Returns the nearest waypoint whose dot is under a touch at coordinate. */
export async function findPressedWaypoint(
  waypoints: Waypoint[],
  viewport: Viewport,
  coordinate: Coordinate,
): Promise<Waypoint | undefined> {
  const touch = createScreenProjection(viewport)(coordinate);
  const measureOffset = ({ x, y }: MapPoint): number => Math.hypot(x - touch.x, y - touch.y);
  const hits = await projectWaypoints(
    waypoints,
    viewport,
    point => measureOffset(point) <= DOT_TOUCH_RADIUS,
  );
  return least(hits, measureOffset)?.waypoint;
}

/** Returns the labelled pins that a fit must show; none when most waypoints are dots. */
export function listPinBoxes(waypoints: Waypoint[]): MarkerBox[] {
  if (waypoints.length > MAX_PIN_COUNT) {
    return [];
  }
  return waypoints.map(waypoint => {
    const halfWidth = estimateLabelWidth(waypoint) / 2;
    const extent = { top: PIN_HEIGHT + LABEL_HEIGHT, right: halfWidth, bottom: 0, left: halfWidth };
    return { coordinate: waypoint, extent };
  });
}

async function projectWaypoints(
  waypoints: Waypoint[],
  viewport: Viewport,
  isIncluded: (candidate: ProjectedWaypoint) => boolean,
): Promise<ProjectedWaypoint[]> {
  const project = createScreenProjection(viewport);
  const projectedWaypoints: ProjectedWaypoint[] = [];
  const projectChunk = (start: number, end: number): void => {
    for (const waypoint of waypoints.slice(start, end)) {
      const { x, y } = project(waypoint);
      const candidate = { x, y, waypoint };
      if (isIncluded(candidate)) {
        projectedWaypoints.push(candidate);
      }
    }
  };
  await forEachChunk(waypoints.length, projectChunk, CHUNK_SIZE);
  return projectedWaypoints;
}

async function selectDisjoint(
  candidates: ProjectedWaypoint[],
  getRectangle: (candidate: ProjectedWaypoint) => Rectangle,
  obstacles: Rectangle[] = [],
): Promise<ProjectedWaypoint[]> {
  const selected: ProjectedWaypoint[] = [];
  const occupied = [...obstacles];
  const selectFromChunk = (start: number, end: number): void => {
    for (let index = start; index < end && selected.length < MAX_PIN_COUNT; index++) {
      const rectangle = getRectangle(candidates[index]);
      if (!occupied.some(other => isOverlapping(rectangle, other))) {
        occupied.push(rectangle);
        selected.push(candidates[index]);
      }
    }
  };
  await forEachChunk(candidates.length, selectFromChunk, CHUNK_SIZE);
  return selected;
}

function isInView({ x, y, waypoint }: ProjectedWaypoint, { width, height }: Viewport): boolean {
  return (
    y >= PIN_HEIGHT + LABEL_HEIGHT &&
    y <= height &&
    Math.abs(x - width / 2) <= (width - estimateLabelWidth(waypoint)) / 2
  );
}

/** Covers the pin's round head inside its outline. */
function getPinRectangle({ x, y }: MapPoint): Rectangle {
  const halfSize = PIN_WIDTH / 2 - 2;
  return { x, y: y - PIN_HEIGHT + PIN_WIDTH / 2, halfWidth: halfSize, halfHeight: halfSize };
}

function getLabelRectangle({ x, y, waypoint }: ProjectedWaypoint): Rectangle {
  const halfHeight = LABEL_HEIGHT / 2;
  return {
    x,
    y: y - PIN_HEIGHT - halfHeight,
    halfWidth: estimateLabelWidth(waypoint) / 2,
    halfHeight,
  };
}

function getSpacedRectangle({ x, y, waypoint }: ProjectedWaypoint): Rectangle {
  const halfWidth = (estimateLabelWidth(waypoint) + DENSE_PIN_SPACING) / 2;
  return { x, y, halfWidth, halfHeight: (PIN_HEIGHT + LABEL_HEIGHT + DENSE_PIN_SPACING) / 2 };
}

function estimateLabelWidth({ name }: Waypoint): number {
  return clamp(name.length * MEAN_CHARACTER_WIDTH + LABEL_PADDING, PIN_WIDTH, MAX_LABEL_WIDTH);
}
