import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Resource } from '../../store/refresh/saga';
import { refreshRequested, selectRefreshStatus } from '../../store/refresh/slice';
import { ErrorState } from '../ErrorState';
import { Skeleton, type SkeletonProps } from '../Skeleton';

export interface ResourceFallbackProps {
  resource: Resource;
  errorTitle: string;
  skeleton?: SkeletonProps['variant'];
}

/** Shown while the phone has no copy of `resource`: a skeleton, or an error with a retry. */
export function ResourceFallback({ resource, errorTitle, skeleton }: ResourceFallbackProps) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectRefreshStatus(state, resource.name));
  if (status === 'failed') {
    return (
      <ErrorState title={errorTitle} onRetry={() => dispatch(refreshRequested([resource.name]))} />
    );
  }
  return <Skeleton variant={skeleton} />;
}
