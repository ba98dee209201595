import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TripListItem } from '../../components/TripListItem';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { markMessageRead } from '../../store/messages/receipts';
import { selectMessage } from '../../store/messages/selectors';
import { selectTrip } from '../../store/trips/selectors';
import { MessageCard } from './MessageCard';

export function MessageScreen({ route }: ScreenProps<'Message'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const message = useAppSelector(state => selectMessage(state, route.params.messageId));
  const trip = useAppSelector(state =>
    message?.tripId ? selectTrip(state, message.tripId) : undefined,
  );

  useEffect(() => {
    if (message && !message.isRead) {
      dispatch(markMessageRead(message.id));
    }
  }, [dispatch, message]);

  function openTrip(tripId: string): void {
    const params = { screen: 'TripDetail', params: { tripId }, pop: true } as const;
    navigation.navigate('Tabs', { screen: 'TripsTab', params }, { pop: true });
  }

  if (!message) {
    return <MissingContentScreen />;
  }
  return (
    <Screen title={t('messages.singleTitle')} exit="back" tripId={trip?.id}>
      <ScrollContent>
        <MessageCard message={message} />
        {trip && (
          <Card>
            <TripListItem trip={trip} onPress={() => openTrip(trip.id)} />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
