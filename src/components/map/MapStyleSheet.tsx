import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAP_STYLE_IDS } from '../../map/mapStyles';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import type { MapStyleId } from '../../types/settings';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MapStylePicture } from './MapStylePicture';

interface MapStyleSheetProps {
  title: string;
  selectedStyleId: MapStyleId;
  /** Followed by onClose. */
  onSelect: (styleId: MapStyleId) => void;
  onClose: () => void;
}

export function MapStyleSheet({
  title,
  selectedStyleId,
  onSelect,
  onClose,
}: MapStyleSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  function handleSelect(styleId: MapStyleId): void {
    onSelect(styleId);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" style={styles.options}>
        {MAP_STYLE_IDS.map(styleId => {
          const isSelected = styleId === selectedStyleId;
          return (
            <Touchable
              key={styleId}
              role="radio"
              aria-label={t(`map.styles.${styleId}`)}
              aria-checked={isSelected}
              onPress={() => handleSelect(styleId)}
              style={styles.option}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <View style={styles.picture}>
                  <MapStylePicture styleId={styleId} />
                </View>
                {isSelected && (
                  <View style={styles.checkmark}>
                    <Icon name="mdi:check-bold" size={14} color="onAccent" />
                  </View>
                )}
              </View>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onAccentContainer' : 'onSurface'}
                style={styles.name}
              >
                {t(`map.styles.${styleId}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
  option: { flexBasis: '40%', flexGrow: 1, gap: 4 },
  frame: { padding: 2, borderRadius: RADII.card, borderWidth: 2, borderColor: colors.surface },
  selectedFrame: { borderColor: colors.accentLine },
  picture: {
    height: 100,
    overflow: 'hidden',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  checkmark: {
    position: 'absolute',
    top: 8,
    left: 8,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  name: { textAlign: 'center' },
}));
