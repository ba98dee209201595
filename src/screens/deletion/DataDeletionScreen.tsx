import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import { FormActions } from '../../components/FormActions';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { getDeviceDate } from '../../lib/calendar';
import { formatDate } from '../../lib/formatting';
import { selectProfile } from '../../store/profile/resource';
import { requestDataDeletion } from '../../store/profile/thunks';
import { CallOfficeButton } from '../more/CallOfficeButton';

const CATEGORIES = [
  { name: 'account', icon: 'account-outline' },
  { name: 'content', icon: 'notebook-outline' },
  { name: 'bookings', icon: 'file-document-outline' },
] as const;

export function DataDeletionScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmation();
  const requestedAt = useAppSelector(selectProfile)?.deletionRequestedAt;
  const question = {
    title: t('deletion.confirmTitle'),
    message: t('deletion.confirmMessage'),
    confirmLabel: t('deletion.confirm'),
  };
  const submission = useSubmission(useForm(), () =>
    confirmAction(question, () => dispatch(requestDataDeletion())),
  );

  return (
    <Screen title={t('deletion.title')} exit="back">
      <ScrollContent key={requestedAt}>
        {requestedAt ? (
          <EmptyState
            icon="timer-sand"
            tone="warning"
            title={t('deletion.pendingTitle')}
            message={t('deletion.pendingMessage', {
              date: formatDate(getDeviceDate(Date.parse(requestedAt)), 'full', language),
            })}>
            <CallOfficeButton />
          </EmptyState>
        ) : (
          <Text color="textSecondary">{t('deletion.intro')}</Text>
        )}
        <View>
          {CATEGORIES.map(({ name, icon }, index) => (
            <CardRow key={name} index={index} rowCount={CATEGORIES.length}>
              <ListItem
                leading={<IconTile icon={icon} tone="danger" />}
                {...t(`deletion.categories.${name}`, { returnObjects: true })}
              />
            </CardRow>
          ))}
        </View>
        <Card>
          <ListItem
            leading={<IconTile icon="book-open-page-variant-outline" />}
            title={t('deletion.keepJournal')}
            subtitle={t('deletion.keepJournalDetail')}
            onPress={() => navigation.navigate('JournalTab')}
          />
        </Card>
        {!requestedAt && (
          <FormActions
            submission={submission}
            submitLabel={t('deletion.request')}
            variant="danger"
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
