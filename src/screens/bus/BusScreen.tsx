import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoTripScreen } from '../../components/NoTripScreen';
import { TripPicker } from '../../components/TripPicker';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { isCurrentTrip, sortTripsByRelevance } from '../../lib/tripStatus';
import type { ScreenProps, TabParams } from '../../navigation/types';
import { selectTrips } from '../../store/trips/selectors';
import { BusView } from './BusView';

export function BusScreen({ route }: ScreenProps<'Bus'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const trips = sortTripsByRelevance(useAppSelector(selectTrips), now);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const trip =
    trips.find(({ id }) => id === route.params?.tripId) ??
    trips.find(candidate => isCurrentTrip(candidate, now));

  // The tab opens the current trip, whichever trip was viewed last.
  useEffect(() => {
    const tabs = navigation.getParent<BottomTabNavigationProp<TabParams>>();
    return tabs.addListener('tabPress', () => navigation.dispatch(CommonActions.replaceParams({})));
  }, [navigation]);

  if (!trip) {
    return (
      <NoTripScreen
        screenTitle={t('common.tabs.BusTab')}
        title={t('bus.noTripTitle')}
        message={t('bus.noTripMessage')}
      />
    );
  }
  return (
    <>
      <BusView
        key={trip.id}
        trip={trip}
        sheetRequest={route.params}
        onChooseTrip={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TripPicker
          trips={trips}
          selectedTripId={trip.id}
          onSelect={tripId => navigation.navigate('Bus', { tripId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
