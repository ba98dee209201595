import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import type { LocationState } from '../../services/location';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

const MAX_PRECISE_ACCURACY_METERS = 200;

/** Explains why there is no precise position, and offers the remedy. */
export function LocationPrompt({ state }: { state: LocationState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { linking, location } = useServices();
  if (state.position && state.position.accuracyMeters <= MAX_PRECISE_ACCURACY_METERS) {
    return null;
  }
  const problem = state.status === 'located' ? 'approximate' : state.status;

  async function enableLocation(): Promise<void> {
    if (!(await location.requestPermission())) {
      await linking.openSettings();
    }
  }

  return (
    <View style={styles.prompt}>
      <Text variant="secondary" color="textSecondary" style={styles.message}>
        {t(`bus.locationProblems.${problem}`)}
      </Text>
      {(problem === 'notAsked' || problem === 'denied') && (
        <Button
          variant="tonal"
          size="small"
          label={t('bus.enableLocation')}
          onPress={enableLocation}
        />
      )}
      {problem === 'approximate' && (
        <Button
          variant="tonal"
          size="small"
          label={t('common.openSettings')}
          onPress={() => linking.openSettings()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  message: { flexGrow: 1, flexBasis: 130, paddingLeft: spacing.xs },
}));
