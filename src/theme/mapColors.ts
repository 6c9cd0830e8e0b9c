import type { MapStyleId } from '../types/settings';

/** Colours on the map follow the map style, not the theme. */
export interface RouteColors {
  line: string;
  casing: string;
  /** The parts that a trim removes. */
  removedLine: string;
  /** Differs from every slope and elevation colour. */
  highlight: string;
}

const lightRouteColors: RouteColors = {
  line: '#2563EB',
  casing: '#FFFFFF',
  removedLine: '#7B828E',
  highlight: '#22D3EE',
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
export const ELEVATION_RAMP = {
  colors: ['#4F46E5', '#9333EA', '#EC4899', '#FBBF24'],
  locations: [0, 1 / 3, 2 / 3, 1],
};

interface StylePictureColors {
  ground: string;
  wood: string;
  summit: string;
  water: string;
  majorRoad: string;
  minorRoad: string;
  detail: string;
}

/** For the pictures in the style chooser. */
export const STYLE_PICTURE_COLORS: Record<MapStyleId, StylePictureColors> = {
  streets: {
    ground: '#E9E8E7',
    wood: '#CFE5C8',
    summit: '#CFE5C8',
    water: '#AAD3F2',
    majorRoad: '#FACB8B',
    minorRoad: '#FFFFFF',
    detail: '#D3D0CD',
  },
  topo: {
    ground: '#DCE9C3',
    wood: '#C3DCB0',
    summit: '#ECE9E4',
    water: '#A5CFEE',
    majorRoad: '#FFFFFF',
    minorRoad: '#9A7B5C',
    detail: 'rgba(150, 118, 79, 0.55)',
  },
  imagery: {
    ground: '#5F7345',
    wood: '#2C452B',
    summit: '#8E8B7D',
    water: '#2A5560',
    majorRoad: '#BDB79E',
    minorRoad: '#A19A6B',
    detail: '#7B8A52',
  },
  darkgray: {
    ground: '#2C313A',
    wood: '#232A2E',
    summit: '#323842',
    water: '#172536',
    majorRoad: '#667080',
    minorRoad: '#454C58',
    detail: '#3A404B',
  },
};
