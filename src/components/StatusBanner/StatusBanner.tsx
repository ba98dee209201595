import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/network/slice';
import { maxFontScales } from '../../theme/tokens';
import { Banner } from '../Banner';

export interface StatusBannerProps {
  offlineDetail?: string;
}

/** Reports that the phone cannot store data or cannot reach the server. */
export function StatusBanner({ offlineDetail }: StatusBannerProps) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const hasWriteFailed = useAppSelector(state => state.persistence.writeStatus === 'failed');

  if (hasWriteFailed) {
    return (
      <Banner
        tone="danger"
        icon="content-save-alert-outline"
        title={t('common.writeFailed')}
        detail={t('common.writeFailedDetail')}
        maxFontScale={maxFontScales.header}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('common.offline')}
        detail={offlineDetail}
        maxFontScale={maxFontScales.header}
      />
    );
  }
  return null;
}
