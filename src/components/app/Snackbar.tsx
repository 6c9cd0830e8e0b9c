import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalStore } from '../../stores/modalStore';
import { hideSnackbar, useSnackbarStore } from '../../stores/snackbarStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FLOATING_SHADOW, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { FadeInView } from '../common/FadeInView';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const SHORT_DURATION_MS = 5_000;
const LONG_DURATION_MS = 10_000;

/**
 * Shows the current message at the bottom, or at the top while a sheet or dialog is open.
 * It stays out of view behind one that opens later, and a press on its text hides it early.
 */
export function Snackbar(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, earlierModalIds, bottomOffset, sidePanelWidth } = useSnackbarStore();
  const { modalIds } = useModalStore();
  const hasLaterModal = modalIds.some(id => !earlierModalIds.includes(id));

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs = message.action || message.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(hideSnackbar, durationMs);
    return () => clearTimeout(timeout);
  }, [message]);

  function handleActionPress(): void {
    hideSnackbar();
    message?.action?.onPress();
  }

  const position =
    modalIds.length > 0 ? { top: insets.top } : { bottom: Math.max(bottomOffset, insets.bottom) };
  const rightEdge = sidePanelWidth
    ? { width: sidePanelWidth - insets.left }
    : { right: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View style={styles.visibleArea}>
        {message && !hasLaterModal && (
          <FadeInView style={[styles.slot, { left: insets.left }, rightEdge, position]}>
            <View style={styles.bar}>
              {message.isError && <Icon name="alert-circle" size={20} color="onInverseSurface" />}
              <Text
                role="alert"
                color="onInverseSurface"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                onPress={hideSnackbar}
                suppressHighlighting
                style={styles.text}
              >
                {message.text}
              </Text>
              {message.action && (
                <Touchable onPress={handleActionPress} style={styles.action}>
                  <Text
                    variant="bodyStrong"
                    color="inverseAccent"
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  >
                    {message.action.label}
                  </Text>
                </Touchable>
              )}
            </View>
          </FadeInView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  visibleArea: { flex: 1, pointerEvents: 'box-none' },
  slot: {
    position: 'absolute',
    alignItems: 'center',
    padding: 8,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    // Separates the bar from the app bar, which has the same colour in the light theme.
    borderWidth: 0.5,
    borderColor: colors.onSurfaceVariant,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, paddingVertical: 12 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
