import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { createFormatter, type Formatter } from '../i18n/createFormatter';
import type { Settings } from '../types/settings';
import { useAdapters } from './AdaptersContext';
import { useRequiredContext } from './useRequiredContext';

const SettingsContext = createContext<Settings | null>(null);
const FormatterContext = createContext<Formatter | null>(null);

interface SettingsProviderProps {
  settings: Settings;
  children: ReactNode;
}

export function SettingsProvider({ settings, children }: SettingsProviderProps): ReactElement {
  const { localization } = useAdapters();
  const { units, tempUnit } = settings;
  const formatter = useMemo(() => {
    const { languageTags, uses24HourClock } = localization.getPreferences();
    return createFormatter({ locale: languageTags[0], units, tempUnit, uses24HourClock });
  }, [localization, units, tempUnit]);

  return (
    <SettingsContext value={settings}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
