import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';

/** Asks before unsaved input is left. Returns a function that leaves the screen without asking. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const isLeaving = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    return isLeaving.current
      ? leaveScreen()
      : confirmAction(t('common.discardInput', { returnObjects: true }), leaveScreen);
  });

  return () => {
    isLeaving.current = true;
    navigation.goBack();
  };
}
