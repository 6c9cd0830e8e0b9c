import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsSlow } from '../../hooks/useIsSlow';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';

/** Blocks touches and the back button while it is mounted, and shows progress for a slow write. */
export function WriteIndicator(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isVisible = useIsSlow(true);
  useAnnouncement(isVisible ? t('common.saving') : null);
  useBackButton(() => undefined);

  return (
    <View collapsable={false} style={[styles.layer, isVisible && styles.scrim]}>
      {isVisible && (
        <View style={styles.card}>
          <ActivityIndicator aria-label={t('common.saving')} color={colors.accentLine} />
          <Text variant="subtitle">{t('common.saving')}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  scrim: { backgroundColor: colors.scrim },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 20,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
