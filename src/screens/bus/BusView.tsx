import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Poi } from '../../api/pois';
import type { Trip } from '../../api/trips';
import { useBottomInset } from '../../hooks/useContentStyle';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useServices } from '../../hooks/useServices';
import { poiCollection } from '../../store/pois/collection';
import { tripsResource } from '../../store/trips/resource';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { BusHeader } from './BusHeader';
import { BusMap } from './BusMap';
import { MeetingPanel } from './MeetingPanel';
import { PoiListHeader } from './PoiListHeader';
import { PoiRow } from './PoiRow';
import { SheetBackground, SheetHandle } from './SheetFrame';
import { TonightsHotel } from './TonightsHotel';
import { useBusViewModel } from './useBusViewModel';

const COLLAPSED_CONTENT_HEIGHT = 330;
const MAX_COLLAPSED_SHARE = 0.56;

interface BusViewProps {
  trip: Trip;
  /** Each new object moves the sheet to the position that it names. */
  sheetRequest?: { isExpanded?: boolean };
  onChooseTrip(): void;
}

export function BusView({ trip, sheetRequest, onChooseTrip }: BusViewProps) {
  const styles = useStyles();
  const { MapView } = useServices();
  const { height } = useSafeAreaFrame();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(tripsResource, poiCollection);
  const viewModel = useBusViewModel(trip);
  const sheetRef = useRef<BottomSheet>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const collapsedHeight = Math.min(
    bottomInset + COLLAPSED_CONTENT_HEIGHT,
    height * MAX_COLLAPSED_SHARE,
  );
  const sheetIndex = sheetRequest?.isExpanded ? 1 : 0;

  useEffect(() => sheetRef.current?.snapToIndex(sheetIndex), [sheetIndex, sheetRequest]);

  const listProps = {
    data: viewModel.pois,
    renderItem: ({ item }: { item: Poi }) => (
      <PoiRow poi={item} origin={viewModel.location.position} />
    ),
    contentContainerStyle: { paddingBottom: bottomInset + spacing.lg },
    ListFooterComponent: viewModel.hotel && <TonightsHotel hotel={viewModel.hotel} />,
    ListHeaderComponent: (
      <>
        <MeetingPanel viewModel={viewModel} />
        <PoiListHeader tripId={trip.id} poiCount={viewModel.pois.length} />
      </>
    ),
  };

  return (
    <View style={styles.screen}>
      {MapView && (
        <BusMap
          viewModel={viewModel}
          MapView={MapView}
          insets={{ top: headerHeight, bottom: collapsedHeight }}
        />
      )}
      <View
        pointerEvents="box-none"
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
        <BusHeader trip={trip} now={viewModel.now} onChooseTrip={onChooseTrip} />
      </View>
      {MapView ? (
        <BottomSheet
          ref={sheetRef}
          index={sheetIndex}
          snapPoints={[collapsedHeight, height - headerHeight - spacing.md]}
          enableDynamicSizing={false}
          animateOnMount={false}
          // By default the sheet is one accessibility element, which hides its content.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}>
          <BottomSheetFlatList {...listProps} />
        </BottomSheet>
      ) : (
        <View style={styles.panelWithoutMap}>
          <FlatList {...listProps} refreshControl={refreshControl} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panelWithoutMap: {
    flex: 1,
    marginTop: spacing.md,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
