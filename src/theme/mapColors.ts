import type { MapStyleId } from '../types/settings';

/** Colours on the map follow the map style, not the theme. */
export interface RouteColors {
  line: string;
  casing: string;
  /** The parts that a trim removes. */
  removedLine: string;
  highlight: string;
}

const lightRouteColors: RouteColors = {
  line: '#2563EB',
  casing: '#FFFFFF',
  removedLine: '#7B828E',
  highlight: '#FBBF24',
};

export const ROUTE_COLORS: Record<MapStyleId, RouteColors> = {
  streets: lightRouteColors,
  topo: lightRouteColors,
  imagery: { ...lightRouteColors, removedLine: '#B4BAC4' },
  darkgray: { ...lightRouteColors, line: '#60A5FA', casing: '#0B1220' },
};

export const MARKER_COLORS = {
  fill: '#111827',
  selectedFill: '#2563EB',
  startFill: '#16A34A',
  outline: '#FFFFFF',
  halo: 'rgba(37, 99, 235, 0.24)',
  shadow: 'rgba(17, 24, 39, 0.3)',
};

/** From the lowest elevation to the highest. */
export const ELEVATION_RAMP = ['#3730A3', '#7C3AED', '#EC4899', '#FBBF24'];
