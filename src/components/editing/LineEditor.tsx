import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStackNavigation } from '../../navigation/screenParams';
import { AppBar } from '../common/AppBar';
import { ButtonPair } from '../common/ButtonPair';
import { EditorLayout } from '../common/EditorLayout';
import { Notice } from '../common/Notice';
import { UnsavedEditGuard } from '../common/UnsavedEditGuard';
import { MapHint } from '../map/MapHint';
import { ProfileChart } from '../profile/ProfileChart';
import { HandleSteppers } from './HandleSteppers';
import { LineEditorMap, type LineEditorMapProps } from './LineEditorMap';
import { ProfileHandles } from './ProfileHandles';

interface LineEditorProps extends Omit<LineEditorMapProps, 'insets'> {
  title: string;
  /** A side effect of the edit that the user should know before applying it. */
  notice?: string;
  /** Why the handles cannot go further or the edit cannot apply. Shown over the map. */
  limitMessage?: string;
  canApply: boolean;
  hasUnsavedEdit: boolean;
  onApply: () => void;
  onCancel: () => void;
  /** The figures that preview the result. */
  children: ReactNode;
}

/** The screen that Trim, Split and Move start share: handles on a map and on a profile. */
export function LineEditor({
  title,
  notice,
  limitMessage,
  canApply,
  hasUnsavedEdit,
  onApply,
  onCancel,
  children,
  ...mapProps
}: LineEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { detail, handles, keptRange } = mapProps;
  useAnnouncement(limitMessage);

  return (
    <>
      <AppBar title={title} onBack={navigation.goBack} />
      <EditorLayout
        renderMap={(insets, hasRoomForHint) => (
          <>
            <LineEditorMap {...mapProps} insets={insets} />
            {limitMessage ? (
              <MapHint icon="information-circle-outline" text={limitMessage} />
            ) : (
              hasRoomForHint &&
              !hasUnsavedEdit && (
                <MapHint icon="move" text={t('editing.dragHint', { count: handles.length })} />
              )
            )}
          </>
        )}
        footer={
          <ButtonPair
            label={t('common.apply')}
            isDisabled={!canApply}
            onPress={onApply}
            onCancel={onCancel}
          />
        }
      >
        {notice && <Notice tone="warning" text={notice} />}
        <View style={styles.controls}>
          <View style={styles.figures}>{children}</View>
          <ProfileChart
            detail={detail}
            emphasizedRange={keptRange}
            renderControls={plot => (
              <ProfileHandles path={detail.path} plot={plot} handles={handles} />
            )}
          />
          <HandleSteppers path={detail.path} handles={handles} />
        </View>
      </EditorLayout>
      {hasUnsavedEdit && <UnsavedEditGuard />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4 },
  figures: { flexDirection: 'row', gap: 8, marginBottom: 4 },
});
