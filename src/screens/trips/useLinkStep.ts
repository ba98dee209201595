import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { linkStepResolved } from '../../store/session/slice';
import { selectAreTripsLoaded, selectTrips } from '../../store/trips/selectors';

/** Opens Link booking once after a sign-in to an account that has no trips. */
export function useLinkStep(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isDue = useAppSelector(
    state => state.session.isLinkStepPending && selectAreTripsLoaded(state),
  );
  const hasTrips = useAppSelector(state => selectTrips(state).length > 0);

  useEffect(() => {
    if (isDue) {
      dispatch(linkStepResolved());
      if (!hasTrips) {
        navigation.navigate('LinkBooking');
      }
    }
  }, [dispatch, hasTrips, isDue, navigation]);
}
