import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Trip } from '../../api/trips';
import { Badge } from '../../components/Badge';
import { CoverImage } from '../../components/CoverImage';
import { ImageCaption } from '../../components/ImageCaption';
import { Text } from '../../components/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { formatDateRangeWithYear } from '../../lib/formatting';
import { getTripStatus } from '../../lib/tripStatus';
import { spacing } from '../../theme/tokens';

const UNCOVERED_IMAGE_HEIGHT = 120;

export function TripCover({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const status = getTripStatus(trip, useNow());
  const dates = formatDateRangeWithYear(trip.startDate, trip.endDate, language);
  return (
    <CoverImage url={trip.coverUrl}>
      <View style={{ height: insets.top + UNCOVERED_IMAGE_HEIGHT }} />
      <ImageCaption>
        <View style={styles.status}>
          <Badge
            label={t(`trips.statuses.${status}`)}
            tone={status === 'cancelled' ? 'danger' : 'surface'}
            hasDot={status === 'ongoing'}
          />
        </View>
        <Text role="heading" variant="title" color="onImage">
          {trip.title}
        </Text>
        <Text variant="metadata" color="onImage">{`${dates} · ${trip.bookingNumber}`}</Text>
      </ImageCaption>
    </CoverImage>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start', marginTop: -spacing.xxl, marginBottom: spacing.xs },
});
