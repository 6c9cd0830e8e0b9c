import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const PROVIDER = { name: 'Open-Meteo', url: 'https://open-meteo.com/' };

interface WeatherCaptionProps {
  text: string;
  /** Takes the place of the text. */
  notice?: ReactElement | null;
}

/** A line of text beside the credit that the forecast's licence requires. */
export function WeatherCaption({ text, notice }: WeatherCaptionProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <View style={[styles.caption, !notice && styles.compact]}>
      <View style={styles.status}>
        {notice ?? (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.text}
          >
            {text}
          </Text>
        )}
      </View>
      <Touchable
        role="link"
        aria-label={t('weather.credit', { provider: PROVIDER.name })}
        onPress={() => openUrl(PROVIDER.url)}
        style={styles.link}
      >
        <Text
          variant="caption"
          color="onAccentContainer"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {PROVIDER.name}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  // The link's touch target takes up the gaps above and below the line.
  compact: { marginVertical: -12 },
  status: { flex: 1 },
  text: { paddingVertical: 8 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
