import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTravelTexts } from '../../hooks/useTravelTexts';
import { formatTime } from '../../lib/formatting';
import { hasMeetingPassed, type Meeting } from '../../lib/meetings';
import { spacing } from '../../theme/tokens';

export function MeetingSummary({ meeting, now }: { meeting: Meeting; now: number }) {
  const { t } = useTranslation();
  const { formatCountdown } = useTravelTexts();
  const isNarrow = useIsNarrow();
  return (
    <View style={!isNarrow && styles.row}>
      <View style={!isNarrow && styles.time}>
        <Text variant="display">{formatTime(meeting.time, meeting.timezone)}</Text>
        <Text variant="label" color={hasMeetingPassed(meeting, now) ? 'dangerText' : 'primaryText'}>
          {formatCountdown(meeting, now)}
        </Text>
      </View>
      <View style={!isNarrow && styles.location}>
        {!isNarrow && (
          <Text variant="metadata" color="primaryText">
            {t(meeting.isDeparture ? 'trips.departure' : 'bus.meetingPoint')}
          </Text>
        )}
        <Text role="heading" variant="heading">
          {meeting.name}
        </Text>
        {meeting.note ? (
          <Text variant="secondary" color="textSecondary">
            {meeting.note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse', gap: spacing.md },
  time: { alignItems: 'flex-end' },
  location: { flex: 1 },
});
