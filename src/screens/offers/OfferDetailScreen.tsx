import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { CoverScreen } from '../../components/CoverScreen';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { Text } from '../../components/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate, formatDateRangeWithYear } from '../../lib/formatting';
import type { ScreenProps } from '../../navigation/types';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { EnquiryFooter } from './EnquiryFooter';
import { OfferImages } from './OfferImages';

export function OfferDetailScreen({ route }: ScreenProps<'OfferDetail'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const offer = useAppSelector(state =>
    state.offers.data?.find(({ id }) => id === route.params.offerId),
  );
  if (!offer) {
    return <MissingContentScreen />;
  }
  const { startDate, endDate } = offer;
  const validity = t('offers.validUntil', {
    date: formatDate(offer.validTo, 'dayMonth', language),
  });
  const travelDates =
    startDate && endDate ? formatDateRangeWithYear(startDate, endDate, language) : undefined;

  return (
    <CoverScreen title={offer.title} footer={<EnquiryFooter offer={offer} />}>
      <OfferImages urls={offer.images} />
      <View style={styles.body}>
        <View>
          <Text variant="metadata" color="primaryText">
            {t('offers.exclusive')}
          </Text>
          <Text role="heading" variant="title">
            {offer.title}
          </Text>
        </View>
        <Card>
          <ListItem
            leading={<IconTile icon="calendar-outline" />}
            title={travelDates ?? validity}
            subtitle={travelDates && validity}
          />
        </Card>
        <Text>{offer.body}</Text>
      </View>
    </CoverScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.gutter,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
