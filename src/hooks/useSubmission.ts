import { useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ApiError, getErrorCode } from '../api/ApiError';
import { useErrorText } from './useErrorText';

export interface Submission {
  submitForm(): void;
  isSubmitting: boolean;
  /** The code of a failure that belongs to no field. */
  errorCode: string | null;
}

/** Validates `form`, sends its values, and shows a refusal beside the field that it names. */
export function useSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<void> | void,
): Submission {
  const getErrorText = useErrorText();
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const { isSubmitting } = form.formState;

  async function sendValidValues(values: Values): Promise<void> {
    Keyboard.dismiss();
    try {
      await sendValues(values);
    } catch (error) {
      if (error instanceof ApiError && error.field && error.field in values) {
        form.setError(error.field as Path<Values>, {
          type: error.code,
          message: getErrorText(error.code),
        });
      } else {
        setErrorCode(getErrorCode(error));
      }
    }
  }

  function submitForm(): void {
    if (!isSubmitting) {
      setErrorCode(null);
      form.handleSubmit(sendValidValues)();
    }
  }

  return { submitForm, isSubmitting, errorCode };
}
