import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineHandle } from '../../hooks/editing/LineHandle';
import { useHandleControls } from '../../hooks/editing/useHandleControls';
import type { RoutePath } from '../../types/geometry';
import { Stepper } from '../common/Stepper';

interface HandleSteppersProps {
  path: RoutePath;
  handles: LineHandle[];
}

/** Each handle's position between its two nudge buttons. */
export function HandleSteppers({ path, handles }: HandleSteppersProps): ReactElement {
  const { formatPosition, nudgeHandle } = useHandleControls(path);
  return (
    <View style={styles.row}>
      {handles.map(handle => (
        <Stepper
          key={handle.kind}
          label={handle.label}
          value={formatPosition(handle)}
          canDecrease={handle.pointIndex > handle.limits.startIndex}
          canIncrease={handle.pointIndex < handle.limits.endIndex}
          onStep={direction => nudgeHandle(handle, direction)}
          style={styles.stepper}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stepper: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
