import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';

export interface PagerProps {
  pageKeys: string[];
  pageIndex: number;
  onPageChange(index: number): void;
  renderPage(key: string): ReactElement;
}

/** Pages of the window's width. Buttons supplement swiping, which not every traveller knows. */
export function Pager({ pageKeys, pageIndex, onPageChange, renderPage }: PagerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<string>>(null);
  const [height, setHeight] = useState(0);
  const initialIndex = useRef(pageIndex).current;
  const showPage = (index: number) => listRef.current?.scrollToIndex({ index });
  return (
    <View onLayout={event => setHeight(event.nativeEvent.layout.height)} style={styles.pager}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={pageKeys}
        keyExtractor={key => key}
        renderItem={({ item }) => <View style={{ width, height }}>{renderPage(item)}</View>}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        initialScrollIndex={Math.min(initialIndex, pageKeys.length - 1)}
        initialNumToRender={1}
        windowSize={3}
        scrollEventThrottle={32}
        onScroll={event =>
          onPageChange(Math.max(0, Math.round(event.nativeEvent.contentOffset.x / width)))
        }
      />
      {pageIndex > 0 && (
        <View style={[styles.button, styles.previous]}>
          <IconButton
            icon="chevron-left"
            label={t('common.previousPicture')}
            onPress={() => showPage(pageIndex - 1)}
          />
        </View>
      )}
      {pageIndex < pageKeys.length - 1 && (
        <View style={[styles.button, styles.next]}>
          <IconButton
            icon="chevron-right"
            label={t('common.nextPicture')}
            onPress={() => showPage(pageIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  button: { position: 'absolute', top: '50%', marginTop: -sizes.touchTarget / 2 },
  previous: { left: spacing.sm },
  next: { right: spacing.sm },
});
