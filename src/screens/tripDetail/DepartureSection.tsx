import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '../../api/trips';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListItem } from '../../components/ListItem';
import { MapPin } from '../../components/MapPin';
import { SectionHeader } from '../../components/SectionHeader';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { formatCoordinates, formatDateTime } from '../../lib/formatting';
import { useTheme } from '../../theme/theme';

export function DepartureSection({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isDark } = useTheme();
  const { MapView } = useServices();
  const { openDirections } = useExternalApps();
  const { departurePoint } = trip;
  return (
    <>
      <SectionHeader title={t('trips.departure')} />
      <Card>
        {MapView && (
          <View aria-hidden pointerEvents="none" style={styles.map}>
            <MapView
              fitPoints={[departurePoint]}
              fitKey={formatCoordinates(departurePoint)}
              markers={[
                { key: 'departure', coordinates: departurePoint, view: <MapPin icon="bus-stop" /> },
              ]}
              isDark={isDark}
            />
          </View>
        )}
        <ListItem
          title={formatDateTime(trip.departureTime, trip.timezone, language)}
          subtitle={departurePoint.name}
          action={
            <Button
              variant="tonal"
              size="small"
              icon="directions"
              label={t('trips.route')}
              onPress={() => openDirections(departurePoint)}
            />
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 150 },
});
