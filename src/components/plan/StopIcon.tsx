import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import type { IconName } from '../../types/icon';
import { Icon } from '../common/Icon';

interface StopIconProps {
  icon: IconName;
  isStart?: boolean;
}

export function StopIcon({ icon, isStart }: StopIconProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, isStart && styles.start]}>
      <Icon name={icon} size={17} color="onAccent" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: isDark ? colors.surfaceRaised : colors.inverseSurface,
  },
  start: { backgroundColor: colors.routeStart },
}));
