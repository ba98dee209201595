import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../hooks/useStore';
import { tripsResource } from '../../store/trips/resource';
import { selectAreTripsLoaded } from '../../store/trips/selectors';
import { coachImage } from '../../theme/images';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ResourceFallback } from '../ResourceFallback';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

export interface NoTripScreenProps {
  screenTitle: string;
  title: string;
  message: string;
}

/** Replaces a tab that needs a trip, while trips are loading or if there is none. */
export function NoTripScreen({ screenTitle, title, message }: NoTripScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(tripsResource);
  const isLoaded = useAppSelector(selectAreTripsLoaded);
  return (
    <Screen title={screenTitle}>
      <ScrollContent refreshControl={refreshControl}>
        {isLoaded ? (
          <EmptyState image={coachImage} title={title} message={message}>
            <Button
              icon="plus"
              label={t('trips.linkBooking')}
              onPress={() => navigation.navigate('LinkBooking')}
            />
          </EmptyState>
        ) : (
          <ResourceFallback resource={tripsResource} errorTitle={t('trips.loadFailed')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
