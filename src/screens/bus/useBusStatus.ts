import { useCallback } from 'react';

import type { Trip } from '../../api/trips';
import { usePolling } from '../../hooks/usePolling';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { type BusStatus, getBusStatus } from '../../lib/busStatus';
import { refreshBusPosition } from '../../store/bus/thunks';

const POLL_INTERVALS_MS = { withSocket: 60_000, withoutSocket: 10_000 };

export function useBusStatus(trip: Trip, now: number): BusStatus {
  const dispatch = useAppDispatch();
  const position = useAppSelector(state => state.busPositions[trip.id]);
  const clockOffsetMs = useAppSelector(state => state.network.clockOffsetMs);
  const intervalMs = useAppSelector(
    state => POLL_INTERVALS_MS[state.live.isConnected ? 'withSocket' : 'withoutSocket'],
  );
  const bus = getBusStatus(trip, position, now + clockOffsetMs);
  const refreshPosition = useCallback(
    () => dispatch(refreshBusPosition(trip.id)),
    [dispatch, trip.id],
  );
  usePolling(refreshPosition, bus.status === 'tooEarly' ? null : intervalMs);
  return bus;
}
