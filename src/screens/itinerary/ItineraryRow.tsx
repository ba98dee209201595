import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/trips';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { findItineraryDay, getItineraryDayIndex } from '../../lib/itinerary';

export function ItineraryRow({ trip, now }: { trip: Trip; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = findItineraryDay(trip, getItineraryDayIndex(trip, now));
  return (
    <ListItem
      leading={<IconTile icon="calendar-text-outline" />}
      title={t('itinerary.title')}
      subtitle={today ? t('itinerary.todayTitle', { title: today.title }) : t('itinerary.dayByDay')}
      onPress={() => navigation.navigate('Itinerary', { tripId: trip.id })}
    />
  );
}
