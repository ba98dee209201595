import { useEffect, useState } from 'react';

import type { LocationState } from '../services/location';
import { useIsVisible } from './useIsVisible';
import { useServices } from './useServices';

/** Watches the position only while the screen is visible. */
export function useLocation(): LocationState {
  const { location } = useServices();
  const isVisible = useIsVisible();
  const [state, setState] = useState<LocationState>({ status: 'locating' });
  useEffect(() => (isVisible ? location.subscribe(setState) : undefined), [isVisible, location]);
  return state;
}
