import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

/** Replaces a screen whose route carries an id that a refresh removed from the store. */
export function MissingContentScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen exit="back">
      <ScrollContent>
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('common.missingTitle')}
          message={t('common.missingMessage')}>
          <Button label={t('common.goBack')} variant="tonal" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
