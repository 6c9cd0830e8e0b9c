import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { MapText } from './MapText';

interface MapCaptionProps {
  text: string;
  leading?: ReactNode;
}

/** Small text on a translucent background that is legible on every map style. */
export function MapCaption({ text, leading }: MapCaptionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      {leading}
      <MapText style={styles.text}>{text}</MapText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 6,
    borderRadius: RADII.badge,
    backgroundColor: colors.surface,
    opacity: 0.8,
  },
  text: { flexShrink: 1, fontFamily: FONTS.regular, fontSize: 10 },
}));
