import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Trip } from '../../api/trips';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateRange } from '../../lib/formatting';
import { radii, sizes } from '../../theme/tokens';
import { Badge } from '../Badge';
import { CoverImage } from '../CoverImage';
import { ListItem, type ListItemProps } from '../ListItem';

export interface TripListItemProps extends Partial<ListItemProps> {
  trip: Trip;
}

export function TripListItem({ trip, ...props }: TripListItemProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ListItem
      leading={<CoverImage url={trip.coverUrl} style={styles.thumbnail} />}
      title={trip.title}
      subtitle={formatDateRange(trip.startDate, trip.endDate, language)}
      trailing={
        trip.status === 'cancelled' && <Badge tone="danger" label={t('trips.statuses.cancelled')} />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.thumbnail },
});
