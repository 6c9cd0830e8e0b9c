import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar } from '../components/common/AppBar';
import { Screen } from '../components/common/Screen';
import { AboutSection } from '../components/settings/AboutSection';
import { MapSettings } from '../components/settings/MapSettings';
import { PrivacyNotes } from '../components/settings/PrivacyNotes';
import { UnitSettings } from '../components/settings/UnitSettings';
import type { ScreenProps } from '../navigation/screenParams';
import { MAX_CONTENT_WIDTH } from '../theme/metrics';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <AppBar title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollView
        contentContainerStyle={{ paddingLeft: left, paddingRight: right, paddingBottom: bottom }}
      >
        <View style={styles.sections}>
          <UnitSettings />
          <MapSettings />
          <PrivacyNotes />
          <AboutSection />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 20,
    padding: 16,
  },
});
