import { useEffect } from 'react';

import { useIsVisible } from './useIsVisible';

/** Calls `poll` at once and then every `intervalMs` while the screen is visible. Null disables it. */
export function usePolling(poll: () => void, intervalMs: number | null): void {
  const isVisible = useIsVisible();
  useEffect(() => {
    if (isVisible && intervalMs !== null) {
      poll();
      const intervalId = setInterval(poll, intervalMs);
      return () => clearInterval(intervalId);
    }
  }, [intervalMs, isVisible, poll]);
}
