import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useBackButton } from '../../hooks/useBackButton';
import { registerModal, useModalStore } from '../../stores/modalStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MOTION_DURATION_MS } from '../../theme/metrics';
import { FadeInView } from './FadeInView';

export interface ModalLayerProps {
  /** Called for a press on the scrim, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** True with typed text or a running task. A press on the scrim then only hides the keyboard. */
  hasPendingWork?: boolean;
  children: ReactNode;
}

/**
 * Shows its children over a scrim, above every screen, for as long as it is mounted.
 *
 * It is a portal because iOS cannot present a native modal, such as the share sheet, while another
 * one closes. The children therefore have no navigation context, and they receive props one render
 * late: give a text input `defaultValue`, or keep its state inside the children.
 */
export function ModalLayer({ onDismiss, hasPendingWork, children }: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const modalId = useId();
  const isTopmost = useModalStore(state => state.modalIds.at(-1) === modalId);
  useBackButton(onDismiss);
  useEffect(() => {
    Keyboard.dismiss();
    return registerModal(modalId);
  }, [modalId]);

  return (
    <Portal>
      <Animated.View
        key={modalId}
        aria-hidden={!isTopmost}
        onAccessibilityEscape={onDismiss}
        exiting={FadeOut.duration(MOTION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <FadeInView style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={() => (hasPendingWork ? Keyboard.dismiss() : onDismiss())}
            style={styles.scrim}
          />
          <KeyboardAvoidingView behavior="padding" style={styles.content}>
            {children}
          </KeyboardAvoidingView>
        </FadeInView>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
