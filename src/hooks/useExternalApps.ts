import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Coordinates } from '../lib/coordinates';
import { formatCoordinates } from '../lib/formatting';
import { buildDirectionsUrl, buildPhoneUrl } from '../lib/links';
import { useServices } from './useServices';

interface ExternalApps {
  dialNumber(phoneNumber: string): void;
  openDirections(destination: Coordinates): void;
  openLink(url: string): void;
}

/** Hands over to another app. If that fails, a dialog shows the value for manual entry. */
export function useExternalApps(): ExternalApps {
  const { t } = useTranslation();
  const { dialogs, linking } = useServices();

  function openUrl(url: string, failureTitle: string, value: string): void {
    linking.openUrl(url).catch(() => dialogs.showAlert({ title: failureTitle, message: value }));
  }

  return {
    dialNumber: phoneNumber =>
      openUrl(buildPhoneUrl(phoneNumber), t('common.dialFailed'), phoneNumber),
    openDirections: destination =>
      openUrl(
        buildDirectionsUrl(destination, Platform.OS),
        t('common.directionsFailed'),
        formatCoordinates(destination),
      ),
    openLink: url => openUrl(url, t('common.linkFailed'), url),
  };
}
