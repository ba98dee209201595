import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** True while the screen is the focused one and the app is in the foreground. */
export function useIsVisible(): boolean {
  const { lifecycle } = useServices();
  const isForeground = useSyncExternalStore(lifecycle.subscribe, () => lifecycle.isForeground());
  return useIsFocused() && isForeground;
}
