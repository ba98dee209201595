import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function BookCard({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="book-open-page-variant-outline"
      title={t('book.invitationTitle')}
      message={t('book.invitationMessage')}>
      <Button
        label={t('book.create')}
        onPress={() => navigation.navigate('JournalBook', { tripId })}
      />
    </EmptyState>
  );
}
