import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '../../api/trips';
import { CardRow } from '../CardRow';
import { Sheet } from '../Sheet';
import { TripListItem } from '../TripListItem';

export interface TripPickerProps {
  trips: Trip[];
  selectedTripId: string;
  onSelect(tripId: string): void;
  onClose(): void;
}

export function TripPicker({ trips, selectedTripId, onSelect, onClose }: TripPickerProps) {
  const { t } = useTranslation();

  function selectTrip(tripId: string): void {
    onSelect(tripId);
    onClose();
  }

  return (
    <Sheet title={t('trips.chooseTrip')} onClose={onClose}>
      <View role="radiogroup">
        {trips.map((trip, index) => (
          <CardRow key={trip.id} index={index} rowCount={trips.length}>
            <TripListItem
              trip={trip}
              icon={trip.id === selectedTripId ? 'radiobox-marked' : 'radiobox-blank'}
              isSelected={trip.id === selectedTripId}
              onPress={() => selectTrip(trip.id)}
            />
          </CardRow>
        ))}
      </View>
    </Sheet>
  );
}
