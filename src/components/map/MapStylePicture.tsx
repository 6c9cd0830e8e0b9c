import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { MARKER_COLORS, ROUTE_COLORS, STYLE_PICTURE_COLORS } from '../../theme/mapColors';
import type { MapStyleId } from '../../types/settings';

const WOOD_PATH =
  'M52 0H160V58C146 66 134 58 118 60S88 54 78 42 54 26 52 0ZM0 0H24C26 14 14 24 0 24Z';
const SUMMIT_PATH = 'M100 14C108 4 130 2 142 10S150 32 136 36 112 40 104 32 96 20 100 14Z';
const RIVER_PATH = 'M-4 92C24 78 44 100 76 90S112 78 128 84';
const LAKE_PATH = 'M118 82C124 72 144 70 160 74V100H134C122 98 114 90 118 82Z';
const MAJOR_ROAD_PATH = 'M-4 76C30 62 52 82 84 73S132 62 164 66';
const STREET_PATH = 'M-2 40L62 28M-2 57L80 46M14 24L22 69M34 0L46 72M58 29L68 75M88 54L92 71';
const BUILDING_PATH =
  'M22 40l13-2 2 9-13 2zM45 36l10-2 2 11-10 1zM3 43l9-2 2 10-9 1zM25 57l14-2 2 11-14-1zM48 54l11-2 4 17-12-1zM68 51l12-1 6 18-14 3z';
const CONTOUR_PATH =
  'M114 18C118 12 130 12 133 19S128 29 121 28 111 23 114 18ZM102 14C110 4 130 3 141 11S148 31 135 36 112 39 105 31 98 20 102 14ZM94-2C84 12 86 28 98 39S126 46 140 44 158 34 162 26M80-2C70 16 76 34 90 46S124 54 140 53 156 48 162 44M64-2C58 18 64 40 82 53S130 60 162 57M48-2C42 22 50 42 62 54S70 66 52 64 20 52-2 62M30-2C32 16 26 34 14 38S2 42-2 44M16-2C18 12 10 22-2 24';
const FIELD_PATHS = [
  'M2 40l24-5 4 16-25 4zM48 52l20-3 6 20-22 1zM32 8l14-2 4 18-14 3z',
  'M28 34l20-4 4 18-20 3zM6 58l20-3 2 11-20 3zM78 58l22 2-2 7-17 4z',
];
const ROUTE_PATH = 'M30 58C42 58 44 40 60 42S76 54 88 42 96 26 106 27 116 24 122 20';

interface MapStylePictureProps {
  styleId: MapStyleId;
}

/** One landscape in the colours of a map style. It needs no tiles. */
export function MapStylePicture({ styleId }: MapStylePictureProps): ReactElement {
  const colors = STYLE_PICTURE_COLORS[styleId];
  const { line, casing } = ROUTE_COLORS[styleId];

  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 100" preserveAspectRatio="xMidYMid slice">
      <Rect width={160} height={100} fill={colors.ground} />
      <Path d={WOOD_PATH} fill={colors.wood} />
      <Path d={SUMMIT_PATH} fill={colors.summit} />
      <Path d={LAKE_PATH} fill={colors.water} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {styleId === 'topo' && <Path d={CONTOUR_PATH} stroke={colors.detail} strokeWidth={0.8} />}
        {styleId === 'imagery' && (
          <>
            <Path d={FIELD_PATHS[0]} fill={colors.detail} />
            <Path d={FIELD_PATHS[1]} fill={colors.minorRoad} />
          </>
        )}
        {(styleId === 'streets' || styleId === 'darkgray') && (
          <>
            <Path d={BUILDING_PATH} fill={colors.detail} />
            <Path d={STREET_PATH} stroke={colors.minorRoad} strokeWidth={2.5} />
          </>
        )}
        <Path d={RIVER_PATH} stroke={colors.water} strokeWidth={4} />
        <Path d={MAJOR_ROAD_PATH} stroke={colors.majorRoad} strokeWidth={3} />
        <Path d={ROUTE_PATH} stroke={casing} strokeWidth={6} />
        <Path d={ROUTE_PATH} stroke={line} strokeWidth={3.2} />
      </G>
      <Circle
        cx={30}
        cy={58}
        r={4.5}
        fill={MARKER_COLORS.startFill}
        stroke={MARKER_COLORS.outline}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
