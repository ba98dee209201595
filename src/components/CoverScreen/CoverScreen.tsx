import { cloneElement, type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/theme';
import { ScreenHeader } from '../ScreenHeader';
import { StatusBarScrim } from '../StatusBarScrim';

const SOLID_HEADER_OFFSET = 70;

export interface CoverScreenProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  title: string;
  tripId?: string;
  /** Stays in place below the scrolling content. */
  footer?: ReactNode;
}

/** A screen that starts with a picture. Its header floats there, and turns solid on scrolling. */
export function CoverScreen({ title, tripId, footer, refreshControl, children }: CoverScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={styles.screen}>
      <View
        pointerEvents={isScrolled ? 'auto' : 'box-none'}
        style={[styles.header, isScrolled && styles.solidHeader]}>
        {!isScrolled && <StatusBarScrim />}
        <ScreenHeader title={isScrolled ? title : undefined} exit="back" tripId={tripId} />
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > SOLID_HEADER_OFFSET)}
        refreshControl={
          refreshControl && cloneElement(refreshControl, { progressViewOffset: insets.top })
        }>
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  solidHeader: { backgroundColor: colors.background },
}));
