import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectPackingProgress } from '../../store/checklist/selectors';
import { uncheckAllItems } from '../../store/checklist/thunks';
import { sizes, spacing } from '../../theme/tokens';

export function CategoryProgress({ tripId, category }: { tripId: string; category: string }) {
  const { checked, total } = useAppSelector(
    state => selectPackingProgress(state, tripId, category),
    shallowEqual,
  );
  return <SectionHeader title={category} detail={`${checked}/${total}`} />;
}

export function PackingProgress({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmation();
  const progress = useAppSelector(state => selectPackingProgress(state, tripId), shallowEqual);
  const progressText = t('checklist.progress', progress);
  useAnnouncement(progressText);
  const resetQuestion = {
    title: t('checklist.resetTitle'),
    message: t('checklist.resetMessage'),
    confirmLabel: t('checklist.reset'),
  };
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="heading" style={styles.count}>
          {progressText}
        </Text>
        {progress.checked > 0 && (
          <Button
            variant="text"
            size="small"
            label={t('checklist.reset')}
            onPress={() => confirmAction(resetQuestion, () => dispatch(uncheckAllItems(tripId)))}
          />
        )}
      </View>
      <ProgressBar
        label={t('checklist.title')}
        progress={progress.checked / (progress.total || 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
  count: { flexShrink: 1, paddingVertical: spacing.sm },
});
