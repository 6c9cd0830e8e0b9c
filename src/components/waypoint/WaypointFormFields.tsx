import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { MAX_DESCRIPTION_LENGTH, MAX_WAYPOINT_NAME_LENGTH } from '../../constants/limits';
import type { WaypointFields } from '../../hooks/waypoint/useWaypointForm';
import { TextField } from '../common/TextField';
import { SymbolPicker } from './SymbolPicker';

/** The numeric keypads of iOS have no minus sign. */
const COORDINATE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface WaypointFormFieldsProps {
  control: Control<WaypointFields>;
  onCoordinateBlur: () => void;
}

export function WaypointFormFields({
  control,
  onCoordinateBlur,
}: WaypointFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: symbolField } = useController({ control, name: 'symbol' });
  const coordinateProps = {
    control,
    keyboardType: COORDINATE_KEYBOARD,
    autoCorrect: false,
    onBlur: onCoordinateBlur,
    style: styles.coordinate,
  } as const;
  return (
    <>
      <BoundTextField
        control={control}
        name="name"
        label={t('waypoint.name')}
        placeholder={t('waypoint.namePlaceholder')}
        maxLength={MAX_WAYPOINT_NAME_LENGTH}
        enterKeyHint="done"
      />
      <BoundTextField
        control={control}
        name="description"
        label={t('waypoint.description')}
        placeholder={t('waypoint.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <SymbolPicker symbol={symbolField.value} onChange={symbolField.onChange} />
      <View style={styles.coordinates}>
        <BoundTextField name="lat" label={t('waypoint.latitude')} {...coordinateProps} />
        <BoundTextField name="lon" label={t('waypoint.longitude')} {...coordinateProps} />
      </View>
    </>
  );
}

interface BoundTextFieldProps extends ComponentProps<typeof TextField> {
  control: Control<WaypointFields>;
  name: Exclude<keyof WaypointFields, 'symbol'>;
}

function BoundTextField({ control, name, ...props }: BoundTextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  coordinates: { flexDirection: 'row', gap: 8 },
  coordinate: { flex: 1 },
});
