import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Trip } from '../../api/trips';
import { Icon } from '../../components/Icon';
import { SosButton } from '../../components/SosButton';
import { StatusBanner } from '../../components/StatusBanner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../hooks/useStore';
import { countDaysBetween, getDeviceDate } from '../../lib/calendar';
import { formatDeviceTime } from '../../lib/formatting';
import { createThemedStyles } from '../../theme/theme';
import { maxFontScales, radii, sizes, spacing } from '../../theme/tokens';

interface BusHeaderProps {
  trip: Trip;
  now: number;
  onChooseTrip(): void;
}

export function BusHeader({ trip, now, onChooseTrip }: BusHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const checkedAt = useAppSelector(state => state.trips.checkedAt) ?? now;
  const dayCount = countDaysBetween(getDeviceDate(checkedAt), getDeviceDate(now));
  return (
    <View pointerEvents="box-none" style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <StatusBanner
        offlineDetail={
          dayCount > 0
            ? t('bus.checkedDaysAgo', { count: dayCount })
            : t('bus.checkedAt', { time: formatDeviceTime(checkedAt) })
        }
      />
      <View pointerEvents="box-none" style={styles.row}>
        <Touchable
          accessibilityHint={t('trips.chooseTrip')}
          onPress={onChooseTrip}
          style={styles.tripSwitch}>
          <Text
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.header}
            style={styles.tripTitle}>
            {trip.title}
          </Text>
          <Icon name="chevron-down" />
        </Touchable>
        <SosButton tripId={trip.id} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingElevation }) => ({
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  tripSwitch: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...floatingElevation,
  },
  tripTitle: { flexShrink: 1 },
}));
