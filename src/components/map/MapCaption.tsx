import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { Text } from '../common/Text';

interface MapCaptionProps {
  text: string;
  leading?: ReactNode;
}

/** Small text that is legible on every map style. It keeps its size, to fit MAP_FOOTER_HEIGHT. */
export function MapCaption({ text, leading }: MapCaptionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      {leading}
      <Text variant="caption" maxFontSizeMultiplier={1} style={styles.text}>
        {text}
      </Text>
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
    opacity: 0.94,
  },
  text: { flexShrink: 1, fontFamily: FONTS.regular, fontSize: 10 },
}));
