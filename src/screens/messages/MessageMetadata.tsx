import type { Message } from '../../api/messages';
import { Text } from '../../components/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { getDeviceDate } from '../../lib/calendar';
import { formatDate, formatDeviceTime } from '../../lib/formatting';
import { selectTrip } from '../../store/trips/selectors';

export function MessageMetadata({ message }: { message: Message }) {
  const language = useLanguage();
  const tripTitle = useAppSelector(
    state => message.tripId && selectTrip(state, message.tripId)?.title,
  );
  const sentAt = Date.parse(message.sentAt);
  const time = `${formatDate(getDeviceDate(sentAt), 'shortDayMonth', language)}, ${formatDeviceTime(sentAt)}`;
  return (
    <Text variant="metadata" color="textSecondary">
      {tripTitle ? `${time} · ${tripTitle}` : time}
    </Text>
  );
}
