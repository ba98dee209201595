import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorText } from '../../hooks/useErrorText';
import type { Submission } from '../../hooks/useSubmission';
import { spacing } from '../../theme/tokens';
import { Banner } from '../Banner';
import { Button } from '../Button';

export interface FormActionsProps {
  submission: Submission;
  submitLabel: string;
  variant?: 'primary' | 'danger';
  /** Secondary buttons. */
  children?: ReactNode;
}

/** The end of a form: its general error, and a submit button that retries after an outage. */
export function FormActions({ submission, submitLabel, variant, children }: FormActionsProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { errorCode, isSubmitting, submitForm } = submission;
  const isRetry = errorCode === 'network' || errorCode === 'timeout';
  return (
    <View style={styles.actions}>
      {errorCode ? (
        <Banner tone="danger" icon="alert-circle-outline" title={getErrorText(errorCode)} />
      ) : null}
      <Button
        variant={variant}
        label={isRetry ? t('common.retry') : submitLabel}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, marginTop: 'auto', paddingTop: spacing.sm },
});
