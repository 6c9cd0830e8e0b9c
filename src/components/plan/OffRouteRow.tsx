import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSymbolIcon } from '../../constants/waypointSymbols';
import { useFormatter } from '../../context/SettingsContext';
import type { MapTarget } from '../../hooks/route/useMapSelection';
import type { Waypoint } from '../../types/route';
import { formatDegrees } from '../../utils/degrees';
import { truncateText } from '../../utils/truncateText';
import { ListRow } from '../common/ListRow';
import { StopIcon } from './StopIcon';

const MAX_EXCERPT_LENGTH = 60;

interface OffRouteRowProps {
  waypoint: Waypoint;
  onSelectTarget: (target: MapTarget) => void;
}

export function OffRouteRow({ waypoint, onSelectTarget }: OffRouteRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatElevation } = useFormatter();
  const details = [
    waypoint.ele !== null && formatElevation(waypoint.ele),
    buildExcerpt(waypoint.description),
  ];
  const coordinates = [waypoint.lat, waypoint.lon].map(formatDegrees).join(', ');
  const subtitle = details.filter(Boolean).join(' · ') || coordinates;
  return (
    <ListRow
      title={waypoint.name}
      subtitle={subtitle}
      leading={<StopIcon icon={getSymbolIcon(waypoint.symbol)} />}
      accessibilityHint={t('plan.showOnMap')}
      onPress={() => onSelectTarget({ title: waypoint.name, subtitle, waypoint })}
    />
  );
}

function buildExcerpt(description: string): string {
  const line = description.replace(/\s+/g, ' ');
  return line.length > MAX_EXCERPT_LENGTH ? `${truncateText(line, MAX_EXCERPT_LENGTH)}…` : line;
}
