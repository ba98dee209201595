import type { AppThunk } from '../context';
import { pushTurnedOff, pushTurnedOn } from '../settings/slice';
import { removeRecord, saveRecord } from '../sync/thunks';
import { deviceCollection } from './devices';
import { permissionChecked } from './slice';

/** Resolves to false if the system denies notifications. They start once it allows them. */
export function turnPushOn(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { pushChannel }) => {
    const token = await pushChannel.register().catch(() => null);
    dispatch(permissionChecked(token !== null));
    dispatch(pushTurnedOn({ token }));
    if (token) {
      dispatch(saveRecord(deviceCollection, { id: token }));
    }
    return token !== null;
  };
}

export function turnPushOff(): AppThunk<void> {
  return (dispatch, getState) => {
    const { pushToken } = getState().settings;
    dispatch(pushTurnedOff());
    if (pushToken) {
      dispatch(removeRecord(deviceCollection, { id: pushToken }));
    }
  };
}
