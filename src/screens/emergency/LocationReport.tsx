import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocation } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { usePolling } from '../../hooks/usePolling';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { HOUR_MS } from '../../lib/calendar';
import { formatCoordinates, formatDeviceTime } from '../../lib/formatting';
import { emergencyResource } from '../../store/emergency/saga';
import { type EmergencyState, reportRequested } from '../../store/emergency/slice';
import { refreshRequested } from '../../store/refresh/slice';
import { selectIsSignedIn } from '../../store/session/selectors';
import { spacing } from '../../theme/tokens';

const POLL_INTERVAL_MS = 15_000;
// An older receipt could be mistaken for that of a new emergency.
const RECEIPT_LIFETIME_MS = 6 * HOUR_MS;

interface Receipt {
  tile: IconTileProps;
  title: string;
  detail: string;
}

function buildReceipt(t: TFunction, emergency: EmergencyState, now: number): Receipt {
  if (emergency.status === 'sending') {
    return {
      tile: { icon: 'map-marker-up', tone: 'warning' },
      title: t('emergency.sending'),
      detail: t('emergency.sendingDetail'),
    };
  }
  if (emergency.status === 'failed') {
    return {
      tile: { icon: 'alert-circle-outline', tone: 'danger' },
      title: t('emergency.failed'),
      detail: t('emergency.failedDetail'),
    };
  }
  if (
    emergency.status === 'sent' &&
    now - Date.parse(emergency.report.createdAt) < RECEIPT_LIFETIME_MS
  ) {
    const { acknowledged, createdAt, lat } = emergency.report;
    return {
      tile: acknowledged ? { icon: 'check-all', tone: 'primary' } : { icon: 'check' },
      title: t(typeof lat === 'number' ? 'emergency.sent' : 'emergency.sentWithoutLocation', {
        time: formatDeviceTime(Date.parse(createdAt)),
      }),
      detail: t(acknowledged ? 'emergency.seen' : 'emergency.notSeen'),
    };
  }
  return {
    tile: { icon: 'map-marker-radius-outline' },
    title: t('emergency.locationTitle'),
    detail: t('emergency.locationDetail'),
  };
}

export function LocationReport({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const { status, position } = useLocation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const emergency = useAppSelector(state => state.emergency);
  const clockOffsetMs = useAppSelector(state => state.network.clockOffsetMs);
  const receipt = buildReceipt(t, emergency, useNow() + clockOffsetMs);
  const refreshReceipt = useCallback(
    () => dispatch(refreshRequested([emergencyResource.name])),
    [dispatch],
  );
  usePolling(refreshReceipt, emergency.status === 'sent' ? POLL_INTERVAL_MS : null);
  useAnnouncement(emergency.status === 'idle' ? undefined : `${receipt.title}. ${receipt.detail}`);

  async function sendLocation(): Promise<void> {
    if (status === 'notAsked') {
      await services.location.requestPermission().catch(() => false);
    }
    dispatch(reportRequested({ tripId }));
  }

  return (
    <Card>
      <ListItem
        leading={<IconTile {...receipt.tile} />}
        title={receipt.title}
        subtitle={isSignedIn ? receipt.detail : t('emergency.signInToSend')}
      />
      <View style={styles.body}>
        {position && (
          <View>
            <Text selectable variant="number">
              {formatCoordinates(position)}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {t('emergency.readOut', { meters: position.accuracyMeters })}
            </Text>
          </View>
        )}
        {isSignedIn && (
          <Button
            variant="tonal"
            icon="crosshairs-gps"
            label={t('emergency.sendLocation')}
            isLoading={emergency.status === 'sending'}
            onPress={sendLocation}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
