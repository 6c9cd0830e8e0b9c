import { useTranslation } from 'react-i18next';
import type { ImportWarnings } from '../../types/parsedRoute';

const WARNING_KEYS = ['skippedPointCount', 'skippedShapeCount', 'truncatedTextCount'] as const;

/** Returns the function that says what an import left out, or returns '' if it left out nothing. */
export function useWarningsText(): (warnings: ImportWarnings) => string {
  const { t } = useTranslation();
  return warnings =>
    WARNING_KEYS.filter(key => warnings[key] > 0)
      .map(key => t(`importing.warnings.${key}`, { count: warnings[key] }))
      .join(' ');
}
