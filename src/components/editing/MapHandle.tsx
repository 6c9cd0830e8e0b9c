import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LineHandle } from '../../hooks/editing/LineHandle';
import { useHandleControls } from '../../hooks/editing/useHandleControls';
import { MARKER_COLORS } from '../../theme/mapColors';
import type { RoutePath } from '../../types/geometry';
import { EndpointMarker } from '../map/EndpointMarker';

export const RAISED_HANDLE_EXTENT = { top: 64, right: 18, bottom: 0, left: 18 };

interface MapHandleProps {
  path: RoutePath;
  handle: LineHandle;
  /** Adds a stem below the disc, for a marker that is anchored at its bottom. */
  isRaised: boolean;
}

export function MapHandle({ path, handle, isRaised }: MapHandleProps): ReactElement {
  const { t } = useTranslation();
  const { getAdjustableProps } = useHandleControls(path);
  return (
    <View
      {...getAdjustableProps(handle)}
      aria-label={t('editing.mapHandle', { label: handle.label })}
      style={isRaised && styles.raised}
    >
      {isRaised && <View style={styles.stem} />}
      <EndpointMarker kind={handle.kind} isHandle aria-hidden />
    </View>
  );
}

const styles = StyleSheet.create({
  raised: { alignItems: 'center', paddingBottom: 22 },
  stem: {
    position: 'absolute',
    top: '50%',
    bottom: 0,
    width: 6,
    borderWidth: 1,
    borderColor: MARKER_COLORS.outline,
    backgroundColor: MARKER_COLORS.fill,
  },
});
