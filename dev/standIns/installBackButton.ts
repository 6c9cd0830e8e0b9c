import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Gives BackHandler the behaviour that it has on Android, in the preview and in Jest.
 * Returns the function that presses the button and returns whether a listener took the press.
 */
export function installBackButton(): () => boolean {
  let listeners: BackListener[] = [];
  BackHandler.addEventListener = (_, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove: () => {
        listeners = listeners.filter(other => other !== listener);
      },
    };
  };
  return () =>
    listeners.some(listener => listener({ type: 'hardwareBackPress', timeStamp: Date.now() }));
}
