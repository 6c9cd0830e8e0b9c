import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { MARKER_COLORS } from '../../theme/mapColors';
import { RADII } from '../../theme/metrics';
import { Icon } from '../common/Icon';

const APPEARANCES = {
  start: { icon: 'mdi:play', backgroundColor: MARKER_COLORS.startFill },
  finish: { icon: 'mdi:flag-checkered', backgroundColor: MARKER_COLORS.fill },
  split: { icon: 'mdi:content-cut', backgroundColor: MARKER_COLORS.selectedFill },
} as const;

interface EndpointMarkerProps extends AccessibilityProps {
  kind: keyof typeof APPEARANCES;
  /** Larger and with a halo, for a marker that can be dragged. */
  isHandle?: boolean;
}

export function EndpointMarker({
  kind,
  isHandle,
  ...accessibilityProps
}: EndpointMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { icon, backgroundColor } = APPEARANCES[kind];

  return (
    <View
      accessible
      role="img"
      aria-label={t(`map.endpoints.${kind}`)}
      style={isHandle ? styles.halo : styles.marker}
      {...accessibilityProps}
    >
      <View style={[styles.disc, isHandle && styles.handleDisc, { backgroundColor }]}>
        <Icon name={icon} size={isHandle ? 18 : 16} style={styles.icon} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { padding: 4 },
  halo: { padding: 7, borderRadius: RADII.pill, backgroundColor: MARKER_COLORS.halo },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: MARKER_COLORS.outline,
    boxShadow: `0 1px 3px ${MARKER_COLORS.shadow}`,
  },
  handleDisc: { width: 34, height: 34, borderWidth: 3 },
  icon: { color: MARKER_COLORS.outline },
});
