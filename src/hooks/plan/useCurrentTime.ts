import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../constants/time';

/** Returns the time in milliseconds, updated every minute and on return from the background. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    const updateTime = (): void => setNowMs(Date.now());
    const timer = setInterval(updateTime, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return nowMs;
}
