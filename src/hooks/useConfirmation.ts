import { useTranslation } from 'react-i18next';

import type { ConfirmOptions } from '../services/dialogs';
import { useServices } from './useServices';

type Question = Pick<ConfirmOptions, 'title' | 'message' | 'confirmLabel'>;

/** Returns a function that runs a destructive action after the traveller has confirmed it. */
export function useConfirmation(): (question: Question, runAction: () => unknown) => Promise<void> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return async (question, runAction) => {
    if (
      await dialogs.requestConfirmation({
        ...question,
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      })
    ) {
      await runAction();
    }
  };
}
