import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../hooks/useStore';
import { findItineraryDay, getItineraryDayIndex } from '../../lib/itinerary';
import { getDayDate, listDayIndexes } from '../../lib/journal';
import type { ScreenProps } from '../../navigation/types';
import { tripsResource } from '../../store/trips/resource';
import { selectTrip } from '../../store/trips/selectors';
import { DayMeetings } from './DayMeetings';
import { DayStrip } from './DayStrip';
import { HotelDetails } from './HotelDetails';

export function ItineraryScreen({ route }: ScreenProps<'Itinerary'>) {
  const { t } = useTranslation();
  const now = useNow();
  const refreshControl = useRefreshControl(tripsResource);
  const trip = useAppSelector(state => selectTrip(state, route.params.tripId));
  const [selectedDayIndex, setSelectedDayIndex] = useState<number>();

  if (!trip) {
    return <MissingContentScreen />;
  }
  const todayIndex = listDayIndexes(trip).find(index => index === getItineraryDayIndex(trip, now));
  const dayIndex = selectedDayIndex ?? todayIndex ?? 1;
  const isToday = dayIndex === todayIndex;
  const day = findItineraryDay(trip, dayIndex);

  return (
    <Screen title={t('itinerary.title')} subtitle={trip.title} exit="back" tripId={trip.id}>
      <DayStrip trip={trip} selectedDayIndex={dayIndex} onSelect={setSelectedDayIndex} />
      <ScrollContent key={dayIndex} refreshControl={refreshControl}>
        <View>
          <Text variant="metadata" color="primaryText">
            {t(isToday ? 'itinerary.dayToday' : 'journal.day', { dayIndex })}
          </Text>
          <Text role="heading" variant="heading">
            {day?.title ?? t('itinerary.emptyTitle')}
          </Text>
          <Text color="textSecondary">{day?.description ?? t('itinerary.emptyMessage')}</Text>
        </View>
        <DayMeetings trip={trip} date={getDayDate(trip, dayIndex)} now={now} />
        {day?.hotel && (
          <View>
            <SectionHeader title={t(isToday ? 'itinerary.tonight' : 'itinerary.hotel')} isFirst />
            <Card>
              <HotelDetails hotel={day.hotel} />
            </Card>
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}
