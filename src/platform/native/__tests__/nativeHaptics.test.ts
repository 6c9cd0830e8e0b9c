import { trigger } from 'react-native-haptic-feedback';
import { nativeHaptics } from '../nativeHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['longPress', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['deletion', 'notificationWarning'],
] as const)('plays %s as %s without overriding the system setting', (effect, expectedType) => {
  nativeHaptics.playEffect(effect);
  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
