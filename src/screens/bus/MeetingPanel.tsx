import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useExternalApps } from '../../hooks/useExternalApps';
import { formatTime } from '../../lib/formatting';
import { hasMeetingPassed } from '../../lib/meetings';
import { isCurrentTrip } from '../../lib/tripStatus';
import { spacing } from '../../theme/tokens';
import { formatBusAge } from './formatBusAge';
import { LateCallButton } from './LateCallButton';
import { LocationPrompt } from './LocationPrompt';
import { MeetingSummary } from './MeetingSummary';
import type { BusViewModel } from './useBusViewModel';
import { WalkingDetails } from './WalkingDetails';

export function MeetingPanel({ viewModel }: { viewModel: BusViewModel }) {
  const { target, alternativeTarget, location, bus, now } = viewModel;
  const { t } = useTranslation();
  const { openDirections } = useExternalApps();
  const busColor = bus.status === 'outdated' ? 'warningText' : 'textSecondary';
  return (
    <View style={styles.panel}>
      {alternativeTarget && (
        <Button
          variant="tonal"
          size="small"
          icon="swap-horizontal"
          label={t(hasMeetingPassed(alternativeTarget, now) ? 'bus.showPassed' : 'bus.showNext', {
            time: formatTime(alternativeTarget.time, alternativeTarget.timezone),
          })}
          onPress={() => viewModel.selectTarget(alternativeTarget.id)}
        />
      )}
      {target ? (
        <>
          <MeetingSummary meeting={target} now={now} />
          {location.position && (
            <WalkingDetails origin={location.position} meeting={target} now={now} />
          )}
          <LateCallButton viewModel={viewModel} />
          <LocationPrompt state={location} />
          <Button
            icon="navigation-variant"
            label={t('bus.navigate')}
            onPress={() => openDirections(target)}
          />
        </>
      ) : (
        <View>
          <Text role="heading" variant="heading">
            {t('bus.noMeetingTitle')}
          </Text>
          <Text color="textSecondary">
            {t(isCurrentTrip(viewModel.trip, now) ? 'bus.noMeetingMessage' : 'bus.tripOverMessage')}
          </Text>
        </View>
      )}
      <View style={styles.busStatus}>
        <Icon name="bus" color={busColor} size={20} />
        <Text variant="secondary" color={busColor} style={styles.busText}>
          {bus.coordinates
            ? t('bus.position', { age: formatBusAge(t, bus, ' · ') })
            : t(`bus.missingPosition.${bus.status}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingHorizontal: spacing.lg },
  busStatus: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  busText: { flex: 1 },
});
