import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { restoreRequested } from '../../store/persistence/slice';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

/** Blank while the stored state is read; offers a retry if reading fails. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => state.persistence.restoreStatus === 'failed');
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      {hasFailed && (
        <EmptyState
          icon="cellphone-remove"
          tone="danger"
          title={t('common.restoreFailedTitle')}
          message={t('common.restoreFailedMessage')}>
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={() => dispatch(restoreRequested())}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 2 * spacing.xxl,
  },
}));
