import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FLOATING_SHADOW, RADII } from '../../theme/metrics';
import type { IconName } from '../../types/icon';
import { Icon } from '../common/Icon';
import { MapText } from './MapText';

interface MapHintProps {
  icon: IconName;
  text: string;
}

/** Names a gesture, at the top of a map. Screen readers skip it and use the form instead. */
export function MapHint({ icon, text }: MapHintProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.hint}>
      <Icon name={icon} size={16} />
      <MapText variant="footnoteStrong" style={styles.hintText}>
        {text}
      </MapText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    position: 'absolute',
    top: 10,
    maxWidth: '92%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  hintText: { flexShrink: 1 },
}));
