import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/network/slice';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export interface ErrorStateProps {
  title: string;
  onRetry(): void;
}

/** A failed load, with advice that depends on whether the phone is offline. */
export function ErrorState({ title, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  useAnnouncement(title);
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
      tone={isOnline ? 'danger' : 'warning'}
      title={title}
      message={t(isOnline ? 'errors.unknown' : 'errors.network')}>
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
