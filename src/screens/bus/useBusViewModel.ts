import { useState } from 'react';

import type { Poi } from '../../api/pois';
import type { Hotel, Trip } from '../../api/trips';
import { useLocation } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import type { BusStatus } from '../../lib/busStatus';
import { findTonightsHotel } from '../../lib/itinerary';
import { findNextMeeting, findRecentMeeting, type Meeting } from '../../lib/meetings';
import type { LocationState } from '../../services/location';
import { selectTripPois } from '../../store/pois/collection';
import { useBusStatus } from './useBusStatus';

const CLOCK_INTERVAL_MS = 10_000;

/** Everything that the map and the sheet of the Bus screen show. */
export interface BusViewModel {
  trip: Trip;
  now: number;
  location: LocationState;
  bus: BusStatus;
  pois: Poi[];
  hotel: Hotel | undefined;
  target: Meeting | undefined;
  /** The other of the next meeting and one that has just passed. */
  alternativeTarget: Meeting | undefined;
  selectTarget(meetingId: string): void;
}

export function useBusViewModel(trip: Trip): BusViewModel {
  const now = useNow(CLOCK_INTERVAL_MS);
  const [selectedId, selectTarget] = useState<string>();
  const candidates =
    trip.status === 'cancelled' ? [] : [findNextMeeting(trip, now), findRecentMeeting(trip, now)];
  const meetings = candidates.filter(meeting => meeting !== undefined);
  const target = meetings.find(meeting => meeting.id === selectedId) ?? meetings[0];
  return {
    trip,
    now,
    location: useLocation(),
    bus: useBusStatus(trip, now),
    pois: useAppSelector(state => selectTripPois(state, trip.id)),
    hotel: findTonightsHotel(trip, now),
    target,
    alternativeTarget: meetings.find(meeting => meeting !== target),
    selectTarget,
  };
}
