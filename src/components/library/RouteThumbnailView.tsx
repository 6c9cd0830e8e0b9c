import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { THUMBNAIL_SIZE } from '../../geometry/buildThumbnail';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { RouteThumbnail } from '../../types/route';

/** In a narrower window, measured in units of the text size, the name needs the room. */
const MIN_WINDOW_WIDTH = 190;
const MARGIN = 18;
const VIEW_SIZE = THUMBNAIL_SIZE + 2 * MARGIN;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${VIEW_SIZE} ${VIEW_SIZE}`;

interface RouteThumbnailViewProps {
  thumbnail: RouteThumbnail;
  size: number;
}

export function RouteThumbnailView({
  thumbnail,
  size,
}: RouteThumbnailViewProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  if (width < MIN_WINDOW_WIDTH * fontScale) {
    return null;
  }

  const hasLine = thumbnail.linePath !== '';
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {hasLine && (
          <Path
            d={thumbnail.linePath}
            fill="none"
            stroke={colors.accentLine}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {thumbnail.markers.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={hasLine ? 8 : 7}
            fill={hasLine ? colors.routeStart : colors.accentLine}
            stroke={colors.accentTint}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { borderRadius: RADII.field, backgroundColor: colors.accentTint, pointerEvents: 'none' },
}));
