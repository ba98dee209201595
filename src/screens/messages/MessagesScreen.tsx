import { useTranslation } from 'react-i18next';

import { CardSectionList } from '../../components/CardSectionList';
import { EmptyState } from '../../components/EmptyState';
import { ResourceFallback } from '../../components/ResourceFallback';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../hooks/useStore';
import { getDeviceDate } from '../../lib/calendar';
import { groupIntoSections } from '../../lib/sections';
import { messagesResource } from '../../store/messages/resource';
import { selectMessages, selectUnreadCount } from '../../store/messages/selectors';
import { MessageRow } from './MessageRow';

export function MessagesScreen() {
  const { t } = useTranslation();
  const today = getDeviceDate(useNow());
  const refreshControl = useRefreshControl(messagesResource);
  const isLoaded = useAppSelector(state => state.messages.data !== null);
  const unreadCount = useAppSelector(selectUnreadCount);
  const sections = groupIntoSections(useAppSelector(selectMessages), ({ sentAt }) =>
    t(getDeviceDate(Date.parse(sentAt)) === today ? 'messages.today' : 'messages.earlier'),
  );

  return (
    <Screen
      title={t('messages.title')}
      subtitle={unreadCount > 0 ? t('messages.unreadCount', { unreadCount }) : undefined}
      exit="back">
      <CardSectionList
        sections={sections}
        renderRow={message => <MessageRow message={message} />}
        refreshControl={refreshControl}
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState
              icon="message-text-outline"
              title={t('messages.emptyTitle')}
              message={t('messages.emptyMessage')}
            />
          ) : (
            <ResourceFallback resource={messagesResource} errorTitle={t('messages.loadFailed')} />
          )
        }
      />
    </Screen>
  );
}
