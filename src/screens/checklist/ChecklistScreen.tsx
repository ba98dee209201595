import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import type { ChecklistItem } from '../../api/checklist';
import { Button } from '../../components/Button';
import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import { ResourceFallback } from '../../components/ResourceFallback';
import { Screen } from '../../components/Screen';
import { useBottomInset, useContentStyle } from '../../hooks/useContentStyle';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { checklistCollection, MAX_ITEM_COUNT } from '../../store/checklist/collection';
import { selectChecklistSections } from '../../store/checklist/selectors';
import { selectHasFetchedList } from '../../store/sync/listVersions';
import { removeRecord, saveRecord } from '../../store/sync/thunks';
import { selectTrip } from '../../store/trips/selectors';
import { useTheme } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { ChecklistRow } from './ChecklistRow';
import { ItemSheet } from './ItemSheet';
import { CategoryProgress, PackingProgress } from './PackingProgress';
import { UndoBar } from './UndoBar';

const haveSameContent = (first: unknown, second: unknown) =>
  JSON.stringify(first) === JSON.stringify(second);

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>) {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const { floatingElevation } = useTheme();
  const { dialogs } = useServices();
  const dispatch = useAppDispatch();
  const contentStyle = useContentStyle(0);
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(checklistCollection);
  const tripTitle = useAppSelector(state => selectTrip(state, tripId)?.title);
  const sections = useAppSelector(state => selectChecklistSections(state, tripId), haveSameContent);
  const isLoaded = useAppSelector(state => selectHasFetchedList(state, checklistCollection.name));
  const [editor, setEditor] = useState<{ item?: ChecklistItem } | null>(null);
  const [deletedItem, setDeletedItem] = useState<ChecklistItem | null>(null);
  const editItem = useCallback((item: ChecklistItem) => setEditor({ item }), []);
  const hideUndoBar = useCallback(() => setDeletedItem(null), []);

  function startAdding(): void {
    if (sections.flatMap(section => section.data).length < MAX_ITEM_COUNT) {
      setEditor({});
    } else {
      dialogs.showAlert({
        title: t('errors.checklist_limit_reached'),
        message: t('checklist.limitAdvice'),
      });
    }
  }

  function deleteItem(item: ChecklistItem): void {
    dispatch(removeRecord(checklistCollection, item));
    setDeletedItem(item);
    setEditor(null);
  }

  function restoreItem(item: ChecklistItem): void {
    dispatch(saveRecord(checklistCollection, item));
    hideUndoBar();
  }

  return (
    <Screen title={t('checklist.title')} subtitle={tripTitle} exit="back" tripId={tripId}>
      <SectionList
        sections={sections}
        keyExtractor={id => id}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <CategoryProgress tripId={tripId} category={section.key} />
        )}
        renderItem={({ item: id, index, section }) => (
          <CardRow index={index} rowCount={section.data.length}>
            <ChecklistRow id={id} onEdit={editItem} />
          </CardRow>
        )}
        contentContainerStyle={[
          contentStyle,
          { paddingBottom: bottomInset + sizes.button + spacing.xxl },
        ]}
        refreshControl={refreshControl}
        ListHeaderComponent={sections.length > 0 ? <PackingProgress tripId={tripId} /> : null}
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState
              icon="bag-suitcase-outline"
              title={t('checklist.emptyTitle')}
              message={t('checklist.emptyMessage')}
            />
          ) : (
            <ResourceFallback
              resource={checklistCollection}
              errorTitle={t('checklist.loadFailed')}
            />
          )
        }
      />
      <View
        pointerEvents="box-none"
        style={[styles.floatingControls, { bottom: bottomInset + spacing.md }]}>
        <Button
          icon="plus"
          label={t('checklist.addItem')}
          onPress={startAdding}
          style={[styles.addButton, floatingElevation]}
        />
        {deletedItem && (
          <UndoBar
            message={t('checklist.deleted', { label: deletedItem.label })}
            onUndo={() => restoreItem(deletedItem)}
            onTimeout={hideUndoBar}
          />
        )}
      </View>
      {editor && (
        <ItemSheet
          tripId={tripId}
          item={editor.item}
          categories={sections.map(section => section.key)}
          onDelete={deleteItem}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingControls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    gap: spacing.md,
  },
  addButton: { alignSelf: 'flex-end' },
});
