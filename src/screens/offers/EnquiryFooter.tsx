import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Offer } from '../../api/offers';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../hooks/useContentStyle';
import { useAppSelector } from '../../hooks/useStore';
import { selectEnquiryStatus } from '../../store/offers/enquiries';
import { createThemedStyles } from '../../theme/theme';
import { maxFontScales, spacing } from '../../theme/tokens';
import { EnquirySheet } from './EnquirySheet';

export function EnquiryFooter({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const status = useAppSelector(state => selectEnquiryStatus(state, offer));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
      <View style={styles.row}>
        <Text variant="heading" maxFontSizeMultiplier={maxFontScales.header} style={styles.cell}>
          {offer.priceText}
        </Text>
        {status === 'none' && (
          <Button
            label={t('offers.request')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.cell}
          />
        )}
      </View>
      {status !== 'none' && (
        <Banner
          tone="tonal"
          icon="check"
          title={t('offers.requested')}
          detail={t(`offers.enquiryDetails.${status}`)}
          maxFontScale={maxFontScales.header}
        />
      )}
      {isSheetOpen && <EnquirySheet offerId={offer.id} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
}));
