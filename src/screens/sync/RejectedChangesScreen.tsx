import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useErrorText } from '../../hooks/useErrorText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type syncTexts from '../../i18n/en/sync.json';
import { removeRejectedPhoto } from '../../store/journal/thunks';
import { photoUploadCollection } from '../../store/photos/collection';
import { refreshRequested } from '../../store/refresh/slice';
import { recordDiscarded, recordRequeued, syncRequested } from '../../store/sync/actions';
import { type Operation, selectRejectedOperations } from '../../store/sync/selectors';

function RejectedChange({ collection, entry }: Operation) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const confirmAction = useConfirmation();
  const reference = { collectionName: collection.name, id: entry.record.id };
  const contentText = collection.getContentText?.(entry.record);

  function retryChange(): void {
    dispatch(recordRequeued(reference));
    dispatch(syncRequested());
  }

  function discardChange(): void {
    confirmAction(
      {
        title: t('sync.discardTitle'),
        message: t('common.irreversible'),
        confirmLabel: t('common.discard'),
      },
      () => {
        if (collection === photoUploadCollection) {
          dispatch(removeRejectedPhoto(reference.id));
        }
        dispatch(recordDiscarded(reference));
        dispatch(refreshRequested([collection.name]));
      },
    );
  }

  return (
    <Card isPadded>
      <Text variant="rowTitle">
        {t(`sync.collections.${collection.name as keyof typeof syncTexts.collections}`)}
      </Text>
      <FieldError message={getErrorText(entry.errorCode ?? 'unknown')} />
      {contentText ? <Text selectable>{contentText}</Text> : null}
      <ButtonRow>
        <Button variant="danger" size="small" label={t('common.discard')} onPress={discardChange} />
        <Button variant="tonal" size="small" label={t('common.retry')} onPress={retryChange} />
      </ButtonRow>
    </Card>
  );
}

export function RejectedChangesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const operations = useAppSelector(selectRejectedOperations);
  return (
    <Screen title={t('sync.title')} exit="close">
      <FlatList
        data={operations}
        keyExtractor={({ collection, entry }) => `${collection.name}/${entry.record.id}`}
        renderItem={({ item }) => <RejectedChange {...item} />}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          operations.length > 0 ? <Text color="textSecondary">{t('sync.intro')}</Text> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}>
            <Button variant="tonal" label={t('common.goBack')} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
