import { fetchBusPosition } from '../../api/busPosition';
import type { AppThunk } from '../context';
import { busPositionReceived, busPositionWithdrawn } from './slice';

export function refreshBusPosition(tripId: string): AppThunk {
  return async (dispatch, getState, { client }) => {
    const positionAtRequest = getState().busPositions[tripId];
    // After a failure, the screen keeps the last position and shows its age.
    const position = await fetchBusPosition(client, tripId).catch(() => undefined);
    if (position) {
      dispatch(busPositionReceived(position));
    } else if (position === null && getState().busPositions[tripId] === positionAtRequest) {
      dispatch(busPositionWithdrawn(tripId));
    }
  };
}
