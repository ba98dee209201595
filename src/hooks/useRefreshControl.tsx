import { type ReactElement, useEffect, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import type { Resource } from '../store/refresh/saga';
import { refreshRequested, selectRefreshStatus } from '../store/refresh/slice';
import { useTheme } from '../theme/theme';
import { useAppDispatch, useAppSelector } from './useStore';

/** Pull to refresh for `resources`. Automatic refreshes show no spinner. */
export function useRefreshControl(...resources: Resource[]): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [isPulled, setIsPulled] = useState(false);
  const names = resources.map(resource => resource.name);
  const isLoading = useAppSelector(
    state => isPulled && names.some(name => selectRefreshStatus(state, name) === 'loading'),
  );

  useEffect(() => {
    if (!isLoading) {
      setIsPulled(false);
    }
  }, [isLoading, isPulled]);

  function startRefresh(): void {
    dispatch(refreshRequested(names));
    setIsPulled(true);
  }

  return (
    <RefreshControl
      refreshing={isLoading}
      onRefresh={startRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
