import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/trips';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { useNow } from '../../hooks/useNow';
import { useTravelTexts } from '../../hooks/useTravelTexts';
import { formatTime } from '../../lib/formatting';
import { findNextMeeting } from '../../lib/meetings';

export function NextMeetingRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCountdown } = useTravelTexts();
  const now = useNow();
  const meeting = findNextMeeting(trip, now);
  return (
    <ListItem
      leading={<IconTile icon="bus-clock" tone="primary" />}
      title={
        meeting
          ? t('bus.atTheBusBy', { time: formatTime(meeting.time, meeting.timezone) })
          : t('bus.whereIsMyBus')
      }
      subtitle={
        meeting ? `${meeting.name} · ${formatCountdown(meeting, now)}` : t('bus.noMeetingTitle')
      }
      onPress={() => navigation.navigate('BusTab', { screen: 'Bus', params: { tripId: trip.id } })}
    />
  );
}
