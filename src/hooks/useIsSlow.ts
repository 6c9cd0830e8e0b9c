import { useEffect, useState } from 'react';

/** A quicker task finishes without its progress indicator flashing. */
const SLOW_TASK_DURATION_MS = 250;

/** Returns whether isPending has been true long enough to show a progress indicator. */
export function useIsSlow(isPending: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timeout = setTimeout(() => setIsSlow(true), SLOW_TASK_DURATION_MS);
    return () => {
      clearTimeout(timeout);
      setIsSlow(false);
    };
  }, [isPending]);
  return isSlow;
}
