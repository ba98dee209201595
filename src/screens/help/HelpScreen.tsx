import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { HelpArticle } from '../../api/help';
import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { ResourceFallback } from '../../components/ResourceFallback';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useLanguage } from '../../hooks/useLanguage';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../hooks/useStore';
import { matchesQuery } from '../../lib/text';
import { helpResource } from '../../store/help/resource';
import { spacing } from '../../theme/tokens';
import { CallOfficeButton } from '../more/CallOfficeButton';
import { getTopicIcon } from './topicIcons';

/** Matches in the title come first. */
function searchArticles(articles: HelpArticle[], query: string): HelpArticle[] {
  const titleMatches = articles.filter(article => matchesQuery(article.title, query));
  const textMatches = articles.filter(article =>
    matchesQuery(`${article.title} ${article.body}`, query),
  );
  return [...new Set([...titleMatches, ...textMatches])];
}

export function HelpScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const contentStyle = useContentStyle(0);
  const refreshControl = useRefreshControl(helpResource);
  const allArticles = useAppSelector(state => state.help.data);
  const [query, setQuery] = useState('');
  const articles = searchArticles(
    allArticles?.filter(article => article.language === language) ?? [],
    query,
  );

  return (
    <Screen title={t('help.title')} exit="back">
      <View style={styles.search}>
        <SearchField label={t('help.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={articles}
        renderItem={({ item, index }) => (
          <CardRow index={index} rowCount={articles.length}>
            <ListItem
              leading={<IconTile icon={getTopicIcon(item)} />}
              title={item.title}
              onPress={() => navigation.navigate('HelpArticle', { articleId: item.id })}
            />
          </CardRow>
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        ListEmptyComponent={
          allArticles ? (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title={t('common.nothingFound')}
              message={t('help.noResultsMessage')}>
              <CallOfficeButton />
            </EmptyState>
          ) : (
            <ResourceFallback resource={helpResource} errorTitle={t('help.loadFailed')} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
