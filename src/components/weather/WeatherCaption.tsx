import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const PROVIDER = { name: 'Open-Meteo', url: 'https://open-meteo.com/' };

interface WeatherCaptionProps {
  text: string;
}

/** A line of text beside the credit that the forecast's licence requires. */
export function WeatherCaption({ text }: WeatherCaptionProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.caption}>
      <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
      <Touchable
        role="link"
        aria-label={t('weather.credit', { provider: PROVIDER.name })}
        onPress={() => openUrl(PROVIDER.url)}
        style={styles.link}
      >
        <Text variant="caption" color="onAccentContainer">
          {PROVIDER.name}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's touch target takes up the gaps above and below the line.
  caption: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -12 },
  text: { flex: 1, paddingVertical: 8 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
