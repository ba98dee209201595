import { useTranslation } from 'react-i18next';

import type { Participant } from '../../api/trips';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { CardRow } from '../../components/CardRow';
import { ListItem } from '../../components/ListItem';
import { SectionHeader } from '../../components/SectionHeader';

export function ParticipantSection({ participants }: { participants: Participant[] }) {
  const { t } = useTranslation();
  if (participants.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('trips.participants')} />
      {participants.map(({ id, name, seat, isBooker }, index) => (
        <CardRow key={id} index={index} rowCount={participants.length}>
          <ListItem
            leading={<Avatar name={name} tone={isBooker ? 'tonal' : 'neutral'} />}
            title={name}
            subtitle={isBooker ? t('trips.booker') : undefined}
            trailing={
              seat ? (
                <Badge label={t('trips.seat', { seat })} />
              ) : (
                <Badge tone="neutral" label={t('trips.noSeat')} />
              )
            }
          />
        </CardRow>
      ))}
    </>
  );
}
