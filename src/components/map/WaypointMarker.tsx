import type { ReactElement } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getWaypointSymbol } from '../../constants/waypointSymbols';
import { MAX_LABEL_WIDTH, PIN_HEIGHT, PIN_WIDTH } from '../../map/waypointPlacement';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MARKER_COLORS } from '../../theme/mapColors';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const PIN_VIEW_BOX = '0 0 32 40';
const PIN_PATH = 'M16 38.5L6.1 25.9A14 14 0 1 1 25.9 25.9Z';
const PIN_SCALES = { default: 1, selected: 1.3, editing: 1.6 };

interface WaypointMarkerProps extends AccessibilityProps {
  symbol: string | null;
  /** Shown above the pin. It is also the default accessibility label. */
  label?: string;
  variant?: keyof typeof PIN_SCALES;
}

/** A pin whose tip is the bottom centre of the view. */
export function WaypointMarker({
  symbol,
  label,
  variant = 'default',
  ...accessibilityProps
}: WaypointMarkerProps): ReactElement {
  const styles = useStyles();
  const scale = PIN_SCALES[variant];
  const waypointSymbol = getWaypointSymbol(symbol);
  const icon = waypointSymbol.symbol === null ? 'mdi:circle-medium' : waypointSymbol.icon;

  return (
    <View accessible role="img" aria-label={label} style={styles.marker} {...accessibilityProps}>
      {label !== undefined && (
        <View style={styles.label}>
          {/* placeWaypoints and the camera assume the default text size. */}
          <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1}>
            {label}
          </Text>
        </View>
      )}
      <View>
        <Svg width={PIN_WIDTH * scale} height={PIN_HEIGHT * scale} viewBox={PIN_VIEW_BOX}>
          <Path
            d={PIN_PATH}
            fill={variant === 'default' ? MARKER_COLORS.fill : MARKER_COLORS.selectedFill}
            stroke={MARKER_COLORS.outline}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={[styles.head, { height: PIN_WIDTH * scale }]}>
          <Icon name={icon} size={15 * scale} style={styles.icon} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: 4,
    paddingHorizontal: 4,
  },
  label: {
    maxWidth: MAX_LABEL_WIDTH,
    marginBottom: 1,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADII.badge,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${MARKER_COLORS.shadow}`,
  },
  head: { position: 'absolute', width: '100%', alignItems: 'center', justifyContent: 'center' },
  icon: { color: MARKER_COLORS.outline },
}));
