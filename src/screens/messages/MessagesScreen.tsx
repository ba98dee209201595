import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import { ResourceFallback } from '../../components/ResourceFallback';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useContentStyle } from '../../hooks/useContentStyle';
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
  const contentStyle = useContentStyle(0);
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
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.key} isFirst={section.key === sections[0]?.key} />
        )}
        renderItem={({ item, index, section }) => (
          <CardRow index={index} rowCount={section.data.length}>
            <MessageRow message={item} />
          </CardRow>
        )}
        contentContainerStyle={contentStyle}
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
