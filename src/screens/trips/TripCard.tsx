import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '../../api/trips';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CoverImage } from '../../components/CoverImage';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ImageCaption } from '../../components/ImageCaption';
import { LabeledValue } from '../../components/LabeledValue';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateRange, formatTime } from '../../lib/formatting';
import { countTripDays, getCurrentDayIndex } from '../../lib/tripStatus';
import { sizes, spacing } from '../../theme/tokens';
import { NextMeetingRow } from '../bus/NextMeetingRow';

interface TripCardProps {
  trip: Trip;
  now: number;
}

function CountdownBadge({ trip, now }: TripCardProps) {
  const { t } = useTranslation();
  const dayIndex = getCurrentDayIndex(trip, now);
  if (dayIndex >= 1) {
    return (
      <Badge
        hasDot
        tone="surface"
        label={t('trips.dayOfTotal', { day: dayIndex, total: countTripDays(trip) })}
      />
    );
  }
  return <Badge tone="surface" label={t('trips.startsIn', { count: 1 - dayIndex })} />;
}

export function TripCard({ trip, now }: TripCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const seats = trip.participants.flatMap(participant => participant.seat || []);

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}>
        <CoverImage url={trip.coverUrl} style={styles.cover}>
          <View style={styles.badge}>
            <CountdownBadge trip={trip} now={now} />
          </View>
          <ImageCaption>
            <Text variant="heading" color="onImage">
              {trip.title}
            </Text>
            <Text variant="metadata" color="onImage">
              {formatDateRange(trip.startDate, trip.endDate, language)}
            </Text>
          </ImageCaption>
        </CoverImage>
        <View style={styles.details}>
          <View style={styles.values}>
            <LabeledValue
              label={t('trips.departure')}
              value={formatTime(trip.departureTime, trip.timezone)}
              style={styles.value}
            />
            <LabeledValue
              label={t('trips.seats', { count: seats.length || 1 })}
              value={seats.join(', ') || t('trips.noSeat')}
              style={styles.value}
            />
          </View>
          <View style={styles.location}>
            <Icon name="map-marker-outline" color="textSecondary" size={sizes.iconSmall} />
            <Text variant="secondary" color="textSecondary" style={styles.locationName}>
              {trip.departurePoint.name}
            </Text>
          </View>
        </View>
      </Touchable>
      {getCurrentDayIndex(trip, now) >= 1 && (
        <>
          <Divider />
          <NextMeetingRow trip={trip} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 190 },
  badge: { alignItems: 'flex-start', paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  details: { gap: spacing.sm, padding: spacing.lg },
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  value: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  locationName: { flex: 1 },
});
