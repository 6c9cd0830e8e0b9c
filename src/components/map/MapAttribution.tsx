import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { listMapCredits } from '../../map/mapStyles';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { MapStyleId } from '../../types/settings';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { MapCaption } from './MapCaption';

const CAPTION_HEIGHT = 16;

interface MapAttributionProps {
  styleId: MapStyleId;
}

/** Names the sources of the style's data, and opens a sheet with their licence links. */
export function MapAttribution({ styleId }: MapAttributionProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const credits = listMapCredits(styleId);

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.target}>
        <MapCaption text={`© ${credits.map(credit => credit.name).join(' · ')}`} />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('map.dataSources')} onClose={() => setIsSheetOpen(false)}>
          <Card>
            {credits.map(({ name, url }) => (
              <ListRow
                key={url}
                role="link"
                title={`© ${name}`}
                subtitle={url}
                trailing={<Icon name="open-outline" size={18} color="onSurfaceVariant" />}
                onPress={() => openUrl(url)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Extends the touch target upwards without moving the scale bar above it.
  target: {
    maxWidth: '100%',
    marginTop: CAPTION_HEIGHT - MIN_TOUCH_SIZE,
    paddingTop: MIN_TOUCH_SIZE - CAPTION_HEIGHT,
  },
});
