import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Trip } from '../../api/trips';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../hooks/useStore';
import { tripsResource } from '../../store/trips/resource';
import { coachImage } from '../../theme/images';
import { spacing } from '../../theme/tokens';
import { NotificationPrompt } from './NotificationPrompt';
import { TripCard } from './TripCard';
import { VerificationPrompt } from './VerificationPrompt';

interface CurrentTripListProps {
  trips: Trip[];
  now: number;
}

export function CurrentTripList({ trips, now }: CurrentTripListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(tripsResource);
  const hasAnsweredPushPrompt = useAppSelector(state => state.settings.hasAnsweredPushPrompt);
  const openLinkBooking = () => navigation.navigate('LinkBooking');

  return (
    <FlatList
      data={trips}
      renderItem={({ item }) => <TripCard trip={item} now={now} />}
      initialNumToRender={2}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      ListHeaderComponent={
        trips.length > 0 && !hasAnsweredPushPrompt ? <NotificationPrompt /> : null
      }
      ListEmptyComponent={
        <EmptyState
          image={coachImage}
          title={t('trips.emptyTitle')}
          message={t('trips.emptyMessage')}>
          <Button icon="plus" label={t('trips.linkBooking')} onPress={openLinkBooking} />
        </EmptyState>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <VerificationPrompt />
          {trips.length > 0 && (
            <Button
              variant="tonal"
              icon="plus"
              label={t('trips.linkAnotherBooking')}
              onPress={openLinkBooking}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
