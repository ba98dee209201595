import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/network/slice';
import { selectIsSignedIn } from '../../store/session/selectors';
import { selectRejectedOperations, selectUnsentCount } from '../../store/sync/selectors';
import { maxFontScales } from '../../theme/tokens';
import { Banner } from '../Banner';
import { Touchable } from '../Touchable';

export interface StatusBannerProps {
  /** Replaces the number of waiting changes. */
  offlineDetail?: string;
}

/** Shows the most urgent of: a failed local write, no connection, and rejected changes. */
export function StatusBanner({ offlineDetail }: StatusBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const hasWriteFailed = useAppSelector(state => state.persistence.writeStatus === 'failed');
  const unsentCount = useAppSelector(state => (isOnline ? 0 : selectUnsentCount(state)));
  const rejectedCount = useAppSelector(state =>
    selectIsSignedIn(state) ? selectRejectedOperations(state).length : 0,
  );
  const maxFontScale = maxFontScales.header;
  useAnnouncement(useIsFocused() && !isOnline ? t('common.offline') : undefined);

  if (hasWriteFailed) {
    return (
      <Banner
        tone="danger"
        icon="content-save-alert-outline"
        title={t('common.writeFailed')}
        detail={t('common.writeFailedDetail')}
        maxFontScale={maxFontScale}
      />
    );
  }
  if (!isOnline) {
    const waitingCount = unsentCount - rejectedCount;
    const waitingDetail =
      waitingCount > 0 ? t('sync.waitingCount', { count: waitingCount }) : undefined;
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('common.offline')}
        detail={offlineDetail ?? waitingDetail}
        maxFontScale={maxFontScale}
      />
    );
  }
  if (rejectedCount > 0) {
    return (
      <Touchable onPress={() => navigation.navigate('RejectedChanges')}>
        <Banner
          tone="danger"
          icon="cloud-alert-outline"
          title={t('sync.rejectedCount', { count: rejectedCount })}
          detail={t('sync.review')}
          maxFontScale={maxFontScale}
        />
      </Touchable>
    );
  }
  return null;
}
