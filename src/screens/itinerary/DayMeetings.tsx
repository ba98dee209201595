import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '../../api/trips';
import { Badge } from '../../components/Badge';
import { CardRow } from '../../components/CardRow';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { type CalendarDate, getLocalDate } from '../../lib/calendar';
import { formatTime } from '../../lib/formatting';
import { findNextMeeting, hasMeetingPassed, listMeetings } from '../../lib/meetings';

export function DayMeetings({ trip, date, now }: { trip: Trip; date: CalendarDate; now: number }) {
  const { t } = useTranslation();
  const meetings = listMeetings(trip).filter(
    ({ time, timezone }) => getLocalDate(Date.parse(time), timezone) === date,
  );
  const nextMeetingId = findNextMeeting(trip, now)?.id;
  return (
    <View>
      {meetings.map((meeting, index) => (
        <CardRow key={meeting.id} index={index} rowCount={meetings.length}>
          <ListItem
            leading={
              hasMeetingPassed(meeting, now) ? (
                <IconTile icon="check" tone="neutral" />
              ) : (
                <IconTile icon="flag-variant-outline" />
              )
            }
            title={`${formatTime(meeting.time, meeting.timezone)} · ${meeting.name}`}
            subtitle={meeting.isDeparture ? t('trips.departure') : meeting.note}
            trailing={meeting.id === nextMeetingId && <Badge label={t('itinerary.next')} />}
          />
        </CardRow>
      ))}
    </View>
  );
}
