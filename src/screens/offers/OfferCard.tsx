import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Offer } from '../../api/offers';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CoverImage } from '../../components/CoverImage';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate } from '../../lib/formatting';
import { selectEnquiryStatus } from '../../store/offers/enquiries';
import { spacing } from '../../theme/tokens';

export function OfferCard({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isRequested = useAppSelector(state => selectEnquiryStatus(state, offer) !== 'none');
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}>
        <CoverImage url={offer.images[0] ?? null} style={styles.cover}>
          <Badge
            tone="surface"
            label={t('offers.until', {
              date: formatDate(offer.validTo, 'shortDayMonth', language),
            })}
          />
        </CoverImage>
        <View style={styles.body}>
          <Text variant="heading">{offer.title}</Text>
          <Text variant="secondary" color="textSecondary">
            {offer.summary}
          </Text>
          <View style={styles.priceRow}>
            <Text variant="section" color="primaryText" style={styles.price}>
              {offer.priceText}
            </Text>
            {isRequested ? (
              <Badge icon="check" label={t('offers.requested')} />
            ) : (
              <Icon name="chevron-right" color="primaryText" />
            )}
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'flex-start', height: 190, padding: spacing.lg },
  body: { gap: spacing.xs, padding: spacing.lg },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  price: { flexShrink: 1 },
});
