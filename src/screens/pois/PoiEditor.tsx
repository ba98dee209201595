import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { Place } from '../../api/places';
import type { Poi } from '../../api/pois';
import type { Trip } from '../../api/trips';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldError } from '../../components/FieldError';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocation } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { useTextRules } from '../../hooks/useTextRules';
import type { Coordinates } from '../../lib/coordinates';
import { hasMeetingPassed } from '../../lib/meetings';
import { getTripStatus } from '../../lib/tripStatus';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_POI_COUNT,
  poiCollection,
} from '../../store/pois/collection';
import { removeRecord, saveRecord } from '../../store/sync/thunks';
import { LocationPicker } from './LocationPicker';
import { PlaceResults } from './PlaceResults';

const MIN_QUERY_LENGTH = 2;

interface PoiEditorProps {
  trip: Trip;
  /** Undefined when adding a place. */
  poi: Poi | undefined;
  poiCount: number;
}

interface PoiValues {
  name: string;
  note: string;
  pin: Coordinates | null;
}

export function PoiEditor({ trip, poi, poiCount }: PoiEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const buildRules = useTextRules();
  const confirmAction = useConfirmation();
  const location = useLocation();
  const now = useNow();
  const destination =
    trip.meetingPoints.find(meeting => !hasMeetingPassed(meeting, now)) ??
    trip.meetingPoints.at(-1) ??
    trip.departurePoint;
  const searchOrigin = (getTripStatus(trip, now) === 'ongoing' && location.position) || destination;
  const [query, setQuery] = useState('');
  const [mapCenter, setMapCenter] = useState<Coordinates>(poi ?? destination);
  const form = useForm<PoiValues>({
    defaultValues: { name: poi?.name ?? '', note: poi?.note ?? '', pin: poi ?? null },
  });
  const pinInput = useController({
    control: form.control,
    name: 'pin',
    rules: { required: t('pois.missingLocation') },
  });
  const closeEditor = useDiscardGuard(form.formState.isDirty);

  const { submitForm } = useSubmission(form, ({ name, note, pin }) => {
    if (pin) {
      dispatch(
        saveRecord(poiCollection, {
          id: poi?.id ?? createUuid(),
          tripId: trip.id,
          name: name.trim(),
          note: note.trim(),
          lat: pin.lat,
          lon: pin.lon,
        }),
      );
      closeEditor();
    }
  });

  function movePinAndMap(coordinates: Coordinates): void {
    pinInput.field.onChange(coordinates);
    setMapCenter(coordinates);
  }

  function selectPlace(place: Place): void {
    movePinAndMap(place);
    form.setValue('name', [...place.name].slice(0, MAX_NAME_LENGTH).join(''), {
      shouldValidate: true,
    });
    closeSearch();
  }

  function closeSearch(): void {
    setQuery('');
    Keyboard.dismiss();
  }

  function confirmDeletion(savedPoi: Poi): void {
    confirmAction(
      {
        title: t('pois.deleteTitle', { name: savedPoi.name }),
        message: t('common.irreversible'),
        confirmLabel: t('common.delete'),
      },
      () => {
        dispatch(removeRecord(poiCollection, savedPoi));
        closeEditor();
      },
    );
  }

  return (
    <Screen
      title={t(poi ? 'pois.editTitle' : 'pois.newTitle')}
      subtitle={t('pois.countOfLimit', { total: poiCount, limit: MAX_POI_COUNT })}
      exit="close"
      tripId={trip.id}>
      <ScrollContent>
        <SearchField label={t('pois.search')} value={query} onChangeText={setQuery} />
        {query.trim().length >= MIN_QUERY_LENGTH ? (
          <PlaceResults
            query={query}
            origin={searchOrigin}
            userPosition={location.position}
            onSelect={selectPlace}
            onUseMap={closeSearch}
          />
        ) : (
          <>
            <LocationPicker
              pin={pinInput.field.value}
              mapCenter={mapCenter}
              location={location}
              onDropPin={pinInput.field.onChange}
              onUsePosition={movePinAndMap}
            />
            <FieldError message={pinInput.fieldState.error?.message} />
            <FormField
              form={form}
              name="name"
              nextName="note"
              label={t('pois.name')}
              rules={buildRules(MAX_NAME_LENGTH, t('pois.missingName'))}
            />
            <FormField
              form={form}
              name="note"
              label={t('common.optionalNote')}
              rules={buildRules(MAX_NOTE_LENGTH)}
              returnKeyType="done"
            />
            <ButtonRow>
              {poi && (
                <Button
                  variant="danger"
                  icon="trash-can-outline"
                  label={t('common.delete')}
                  onPress={() => confirmDeletion(poi)}
                />
              )}
              <Button label={t('pois.save')} onPress={submitForm} />
            </ButtonRow>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
