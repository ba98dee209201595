import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConflictCopy } from '../../api/journal';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppDispatch } from '../../hooks/useStore';
import type { JournalDay } from '../../store/journal/selectors';
import { addConflictCopy, discardConflictCopy } from '../../store/journal/thunks';
import { PhotoStrip } from './PhotoStrip';

export function ConflictCard({ day, copy }: { day: JournalDay; copy: ConflictCopy }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmation();
  const [isRefused, setIsRefused] = useState(false);
  const discardQuestion = {
    title: t('journal.discardCopyTitle'),
    message: t('common.irreversible'),
    confirmLabel: t('common.discard'),
  };
  return (
    <Card isPadded>
      <Banner
        tone="warning"
        icon="cellphone-link"
        title={t('journal.conflictTitle')}
        detail={t('journal.conflictDetail')}
      />
      {copy.text ? <Text selectable>{copy.text}</Text> : null}
      {copy.photos.length > 0 && <PhotoStrip photos={copy.photos} />}
      <FieldError message={isRefused ? t('journal.copyDoesNotFit') : undefined} />
      <ButtonRow>
        <Button
          variant="danger"
          size="small"
          label={t('common.discard')}
          onPress={() =>
            confirmAction(discardQuestion, () => dispatch(discardConflictCopy(day, copy)))
          }
        />
        <Button
          size="small"
          label={t('journal.addCopy')}
          onPress={() => setIsRefused(!dispatch(addConflictCopy(day, copy)))}
        />
      </ButtonRow>
    </Card>
  );
}
