import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import type { ExportSummary } from '../../services/export/summarizeExport';
import type { ExportOptions } from '../../types/export';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { PointLimitPicker } from './PointLimitPicker';

interface ExportOptionsCardProps {
  summary: ExportSummary;
  options: ExportOptions;
  onChange: (changes: ExportOptions) => void;
  /** Receives the card's offset in its parent once the expanded options have been laid out. */
  onExpanded: (y: number) => void;
}

/** The options that apply to the route, collapsed at first. Without any, it renders nothing. */
export function ExportOptionsCard({
  summary,
  options,
  onChange,
  onExpanded,
}: ExportOptionsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const wasExpandedRef = useRef(false);
  const { pointLimits, applicableFlags } = summary;
  const activeCount = Object.values(options).filter(Boolean).length;
  if (pointLimits.length === 0 && applicableFlags.length === 0) {
    return null;
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (isExpanded && !wasExpandedRef.current) {
      onExpanded(nativeEvent.layout.y);
    }
    wasExpandedRef.current = isExpanded;
  }

  return (
    <Card onLayout={handleLayout}>
      <ListRow
        title={t('exporting.options')}
        icon="options-outline"
        aria-expanded={isExpanded}
        trailing={
          <>
            {activeCount > 0 && (
              <Badge tone="accent" label={t('exporting.activeOptions', { count: activeCount })} />
            )}
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={20}
              color="onSurfaceVariant"
            />
          </>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && pointLimits.length > 0 && (
        <PointLimitPicker
          summary={summary}
          selectedLimit={options.maxPointCount}
          onSelect={maxPointCount => onChange({ maxPointCount })}
        />
      )}
      {isExpanded &&
        applicableFlags.map(flag => (
          <SwitchRow
            key={flag}
            title={t(`exporting.flags.${flag}.title`)}
            subtitle={t(`exporting.flags.${flag}.hint`)}
            isOn={options[flag] ?? false}
            onChange={isOn => onChange({ [flag]: isOn })}
          />
        ))}
    </Card>
  );
}
