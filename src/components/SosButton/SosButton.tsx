import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { findEmergencyTrip } from '../../lib/tripStatus';
import { selectTrips } from '../../store/trips/selectors';
import { createThemedStyles } from '../../theme/theme';
import { maxFontScales, radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface SosButtonProps {
  /** The trip that the screen belongs to. Without one, the button shows only during a trip. */
  tripId?: string;
}

export function SosButton({ tripId }: SosButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const trip = findEmergencyTrip(useAppSelector(selectTrips), tripId, useNow());
  if (!trip) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('emergency.sosLabel')}
      onPress={() => navigation.navigate('Emergency', { tripId: trip.id })}
      style={styles.button}>
      {!isNarrow && <Icon name="phone" color="dangerText" size={22} />}
      <Text variant="label" color="dangerText" maxFontSizeMultiplier={maxFontScales.header}>
        {t('emergency.sos')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerContainer,
  },
}));
