import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { SectionTile } from '../../components/SectionTile';
import { useAppSelector } from '../../hooks/useStore';
import { selectPackingProgress } from '../../store/checklist/selectors';

export function ChecklistTile({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useAppSelector(state => selectPackingProgress(state, tripId), shallowEqual);
  return (
    <SectionTile
      icon="checkbox-marked-outline"
      title={t('checklist.title')}
      summary={progress.total > 0 ? t('checklist.progress', progress) : t('checklist.none')}
      onPress={() => navigation.navigate('Checklist', { tripId })}
    />
  );
}
