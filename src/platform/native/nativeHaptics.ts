import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '../device';

const FEEDBACK_TYPE_BY_EFFECT: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  longPress: 'impactMedium',
  success: 'notificationSuccess',
  deletion: 'notificationWarning',
};

export const nativeHaptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPE_BY_EFFECT[effect]),
};
