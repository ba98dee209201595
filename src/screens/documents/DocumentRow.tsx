import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TripDocument } from '../../api/trips';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatFileSize } from '../../lib/formatting';
import { selectDownload, selectSavedFileName } from '../../store/documents/selectors';
import { documentRequested } from '../../store/documents/slice';

const TYPE_ICONS: Record<TripDocument['type'], IconName> = {
  confirmation: 'file-check-outline',
  voucher: 'ticket-confirmation-outline',
  other: 'file-document-outline',
};

export function DocumentRow({ document }: { document: TripDocument }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(state => Boolean(selectSavedFileName(state, document)));
  const download = useAppSelector(state => selectDownload(state, document.id));
  const icon = TYPE_ICONS[document.type];
  const rowProps = {
    title: document.title,
    onPress: () => navigation.navigate('DocumentViewer', { documentId: document.id }),
  };

  if (download?.status === 'downloading') {
    return (
      <ListItem
        {...rowProps}
        leading={<IconTile icon={icon} />}
        trailing={
          <Text
            variant="metadata"
            color="textSecondary">{`${Math.round(download.progress * 100)}%`}</Text>
        }>
        <ProgressBar label={t('documents.downloading')} progress={download.progress} />
      </ListItem>
    );
  }
  if (download?.status === 'failed') {
    return (
      <ListItem
        {...rowProps}
        leading={<IconTile icon="file-alert-outline" tone={isSaved ? 'warning' : 'danger'} />}
        action={
          <Button
            variant="tonal"
            size="small"
            label={t('common.retry')}
            onPress={() => dispatch(documentRequested(document.id))}
          />
        }>
        <Text variant="secondary" color={isSaved ? 'warningText' : 'dangerText'}>
          {t(isSaved ? 'documents.outdated' : 'documents.loadFailed')}
        </Text>
      </ListItem>
    );
  }
  return (
    <ListItem
      {...rowProps}
      subtitle={t('documents.fileInfo', { size: formatFileSize(document.sizeBytes, language) })}
      leading={<IconTile icon={icon} tone={isSaved ? 'tonal' : 'neutral'} />}
      trailing={
        isSaved ? (
          <Badge icon="check" label={t('documents.saved')} />
        ) : (
          <Icon name="download-outline" color="textSecondary" />
        )
      }
    />
  );
}
