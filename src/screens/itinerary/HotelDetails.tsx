import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Hotel } from '../../api/trips';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { useExternalApps } from '../../hooks/useExternalApps';
import { spacing } from '../../theme/tokens';

export function HotelDetails({ hotel }: { hotel: Hotel }) {
  const { t } = useTranslation();
  const { dialNumber, openDirections } = useExternalApps();
  const { name, address, phone } = hotel;
  return (
    <>
      <ListItem leading={<IconTile icon="bed-outline" />} title={name} subtitle={address} />
      <View style={styles.actions}>
        <ButtonRow>
          {phone ? (
            <Button
              variant="tonal"
              size="small"
              icon="phone-outline"
              label={t('itinerary.call')}
              accessibilityLabel={t('common.callName', { name })}
              onPress={() => dialNumber(phone)}
            />
          ) : null}
          <Button
            variant="tonal"
            size="small"
            icon="navigation-variant"
            label={t('bus.navigate')}
            accessibilityLabel={t('bus.navigateTo', { name })}
            onPress={() => openDirections(hotel)}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
