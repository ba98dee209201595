import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabeledValue } from '../../components/LabeledValue';
import { useTravelTexts } from '../../hooks/useTravelTexts';
import {
  type Coordinates,
  getCompassDirection,
  getDistanceMeters,
  getWalkingMinutes,
} from '../../lib/coordinates';
import { formatTime } from '../../lib/formatting';
import { getLeaveByTime, MAX_WALKING_METERS, type Meeting } from '../../lib/meetings';
import { spacing } from '../../theme/tokens';

interface WalkingDetailsProps {
  origin: Coordinates;
  meeting: Meeting;
  now: number;
}

export function WalkingDetails({ origin, meeting, now }: WalkingDetailsProps) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useTravelTexts();
  const distanceMeters = getDistanceMeters(origin, meeting);
  const leaveBy = getLeaveByTime(meeting, distanceMeters);
  return (
    <View style={styles.values}>
      <LabeledValue
        label={t(`bus.directions.${getCompassDirection(origin, meeting)}`)}
        value={formatDistance(distanceMeters)}
        style={styles.value}
      />
      {distanceMeters <= MAX_WALKING_METERS && (
        <LabeledValue
          label={t('bus.walk')}
          value={formatDuration(getWalkingMinutes(distanceMeters))}
          style={styles.value}
        />
      )}
      {leaveBy !== null && (
        <LabeledValue
          label={t('bus.leaveBy')}
          value={
            leaveBy <= now
              ? t('bus.now')
              : formatTime(new Date(leaveBy).toISOString(), meeting.timezone)
          }
          style={styles.value}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  value: { flexGrow: 1, maxWidth: '100%' },
});
