import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import { useWaypointForm } from '../../hooks/waypoint/useWaypointForm';
import { useStackNavigation } from '../../navigation/screenParams';
import { buildWaypointDeletion, buildWaypointSave } from '../../services/waypointEdits';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { Coordinate } from '../../types/geometry';
import type { Waypoint } from '../../types/route';
import { AppBar } from '../common/AppBar';
import { Button } from '../common/Button';
import { ButtonPair } from '../common/ButtonPair';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { EditorLayout } from '../common/EditorLayout';
import { UnsavedEditGuard } from '../common/UnsavedEditGuard';
import type { EditorProps } from '../editing/EditorProps';
import { WaypointEditorMap } from './WaypointEditorMap';
import { WaypointFormFields } from './WaypointFormFields';

interface WaypointEditorProps extends EditorProps {
  /** One of the route's waypoints, or a new one to add. */
  waypoint: Waypoint;
}

export function WaypointEditor({
  initialDetail,
  waypoint,
  styleId,
}: WaypointEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { detail, isClosing, saveAndClose } = useEditorScreen(initialDetail);
  const { form, draft, moveTo } = useWaypointForm(waypoint);
  const [mapCenter, setMapCenter] = useState<Coordinate>(waypoint);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isNew = !detail.waypoints.some(({ id }) => id === waypoint.id);

  const handleSave = form.handleSubmit(() =>
    saveAndClose(
      () => buildWaypointSave(detail, draft),
      t(isNew ? 'waypoint.added' : 'waypoint.saved'),
    ),
  );

  function handleDelete(): void {
    setIsConfirmingDeletion(false);
    saveAndClose(() => buildWaypointDeletion(detail, waypoint.id), t('waypoint.deleted'));
  }

  const { isDirty } = form.formState;
  return (
    <>
      <AppBar
        title={t(isNew ? 'waypoint.addTitle' : 'waypoint.editTitle')}
        onBack={navigation.goBack}
      />
      <EditorLayout
        renderMap={(insets, hasRoomForHint) => (
          <WaypointEditorMap
            detail={detail}
            styleId={styleId}
            insets={insets}
            showsHint={hasRoomForHint}
            draft={draft}
            center={mapCenter}
            onMove={moveTo}
          />
        )}
        footer={
          <ButtonPair
            label={t('common.save')}
            onPress={isNew || isDirty ? handleSave : navigation.goBack}
            onCancel={navigation.goBack}
          />
        }
      >
        <WaypointFormFields control={form.control} onCoordinateBlur={() => setMapCenter(draft)} />
        {!isNew && (
          <Button
            variant="destructiveText"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
            style={styles.deleteButton}
          />
        )}
      </EditorLayout>
      {isDirty && !isClosing && <UnsavedEditGuard />}
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t('waypoint.deleteTitle')}
          message={t('waypoint.deleteMessage', { name: waypoint.name })}
          confirmLabel={t('common.delete')}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  deleteButton: { alignSelf: 'flex-start', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
