import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { ListItem } from '../../components/ListItem';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { useTextRules } from '../../hooks/useTextRules';
import { enquiryCollection } from '../../store/offers/enquiries';
import { syncRequested } from '../../store/sync/actions';
import { saveRecord } from '../../store/sync/thunks';
import { spacing } from '../../theme/tokens';

const MAX_TRAVELLER_COUNT = 20;
const MAX_NOTE_LENGTH = 1000;

export function EnquirySheet({ offerId, onClose }: { offerId: string; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const buildRules = useTextRules();
  const [travellerCount, setTravellerCount] = useState(2);
  useAnnouncement(`${t('offers.travellers')}: ${travellerCount}`);
  const form = useForm({ defaultValues: { note: '' } });
  const { submitForm } = useSubmission(form, ({ note }) => {
    dispatch(
      saveRecord(enquiryCollection, {
        id: createUuid(),
        offerId,
        travellerCount,
        note: note.trim(),
      }),
    );
    dispatch(syncRequested());
    onClose();
  });

  return (
    <Sheet
      title={t('offers.enquiryTitle')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}>
      <Text color="textSecondary">{t('offers.enquiryIntro')}</Text>
      <Card>
        <ListItem
          title={t('offers.travellers')}
          action={
            <View style={styles.stepper}>
              <IconButton
                variant="tonal"
                icon="minus"
                label={t('offers.fewerTravellers')}
                onPress={() => setTravellerCount(Math.max(1, travellerCount - 1))}
              />
              <Text variant="heading">{travellerCount}</Text>
              <IconButton
                variant="tonal"
                icon="plus"
                label={t('offers.moreTravellers')}
                onPress={() => setTravellerCount(Math.min(MAX_TRAVELLER_COUNT, travellerCount + 1))}
              />
            </View>
          }
        />
      </Card>
      <FormField
        form={form}
        name="note"
        label={t('common.optionalNote')}
        rules={buildRules(MAX_NOTE_LENGTH)}
        multiline
      />
      <Button label={t('offers.sendEnquiry')} onPress={submitForm} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
});
