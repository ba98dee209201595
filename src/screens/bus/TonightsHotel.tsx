import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Hotel } from '../../api/trips';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { HotelDetails } from '../itinerary/HotelDetails';

export function TonightsHotel({ hotel }: { hotel: Hotel }) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="section" style={styles.title}>
        {t('itinerary.tonight')}
      </Text>
      <HotelDetails hotel={hotel} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
