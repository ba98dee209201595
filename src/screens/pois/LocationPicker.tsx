import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MapPin } from '../../components/MapPin';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import type { Coordinates } from '../../lib/coordinates';
import { formatCoordinates } from '../../lib/formatting';
import type { LocationState } from '../../services/location';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { LocationPrompt } from '../bus/LocationPrompt';
import { UserLocationDot } from '../bus/UserLocationDot';

interface LocationPickerProps {
  pin: Coordinates | null;
  mapCenter: Coordinates;
  location: LocationState;
  onDropPin(coordinates: Coordinates): void;
  onUsePosition(coordinates: Coordinates): void;
}

export function LocationPicker({
  pin,
  mapCenter,
  location,
  onDropPin,
  onUsePosition,
}: LocationPickerProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { MapView } = useServices();
  const { position } = location;
  const markers = [
    ...(position ? [{ key: 'user', coordinates: position, view: <UserLocationDot /> }] : []),
    ...(pin
      ? [
          {
            key: 'pin',
            coordinates: pin,
            view: <MapPin icon="star" background="poi" foreground="onImage" />,
          },
        ]
      : []),
  ];
  const instruction = t(MapView ? 'pois.tapMap' : 'pois.searchOrLocate');
  return (
    <>
      <Card style={MapView && styles.mapCard}>
        {MapView && (
          <View aria-hidden style={styles.map}>
            <MapView
              markers={markers}
              fitPoints={[mapCenter]}
              fitKey={formatCoordinates(mapCenter)}
              isDark={isDark}
              onPress={onDropPin}
            />
          </View>
        )}
        <View style={styles.footer}>
          <Text variant="secondary" color="textSecondary" style={styles.caption}>
            {pin ? formatCoordinates(pin) : instruction}
          </Text>
          {position && (
            <Button
              variant="tonal"
              size="small"
              icon="crosshairs-gps"
              label={t('pois.usePosition')}
              onPress={() => onUsePosition(position)}
            />
          )}
        </View>
      </Card>
      <LocationPrompt state={location} />
    </>
  );
}

const styles = StyleSheet.create({
  mapCard: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 200 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  caption: { flexGrow: 1, flexBasis: 130, paddingLeft: spacing.xs },
});
