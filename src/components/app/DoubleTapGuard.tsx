import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useModalStore } from '../../stores/modalStore';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers the app for a moment whenever a sheet or dialog opens or closes. The second tap of a
 * double tap would otherwise press the control that has just appeared under the finger.
 */
export function DoubleTapGuard(): ReactElement | null {
  const modalIds = useModalStore(state => state.modalIds);
  const [settledModalIds, setSettledModalIds] = useState(modalIds);

  useEffect(() => {
    const timeout = setTimeout(() => setSettledModalIds(modalIds), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [modalIds]);

  return modalIds === settledModalIds ? null : (
    <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
