import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** The Escape key acts as Android's back button, which react-native-web does not support. */
let backListeners: BackListener[] = [];

BackHandler.addEventListener = (_, listener) => {
  backListeners = [listener, ...backListeners];
  return {
    remove: () => {
      backListeners = backListeners.filter(other => other !== listener);
    },
  };
};

addEventListener(
  'keydown',
  ({ key, timeStamp }) => {
    if (key === 'Escape') {
      backListeners.some(listener => listener({ type: 'hardwareBackPress', timeStamp }));
    }
  },
  { capture: true },
);
