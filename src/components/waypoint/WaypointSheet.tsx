import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getSymbolIcon } from '../../constants/waypointSymbols';
import { useFormatter } from '../../context/SettingsContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import type { Waypoint } from '../../types/route';
import { formatDegrees } from '../../utils/degrees';
import { Button } from '../common/Button';
import { Figure } from '../common/Figure';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface WaypointSheetProps {
  waypoint: Waypoint;
  onEdit: (waypoint: Waypoint) => void;
  onClose: () => void;
}

export function WaypointSheet({ waypoint, onEdit, onClose }: WaypointSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatElevation } = useFormatter();
  return (
    <Sheet
      title={waypoint.name}
      leading={
        <View style={styles.symbol}>
          <Icon name={getSymbolIcon(waypoint.symbol)} size={20} color="onAccent" />
        </View>
      }
      onClose={onClose}
      footer={
        <Button
          icon="mdi:pencil-outline"
          label={t('common.edit')}
          onPress={() => onEdit(waypoint)}
        />
      }
    >
      {waypoint.description !== '' && <Text selectable>{waypoint.description}</Text>}
      <View style={styles.figures}>
        <Figure
          size="small"
          label={t('waypoint.coordinates')}
          value={`${formatDegrees(waypoint.lat)}, ${formatDegrees(waypoint.lon)}`}
          style={styles.figure}
        />
        <Figure
          size="small"
          label={t('waypoint.elevation')}
          value={formatElevation(waypoint.ele)}
          style={styles.figure}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  symbol: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
}));
