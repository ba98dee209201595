import {
  type FieldValues,
  type Path,
  useController,
  type UseControllerProps,
  type UseFormReturn,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '../TextField';

export interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  form: UseFormReturn<Values>;
  name: Path<Values>;
  rules?: UseControllerProps<Values>['rules'];
  /** The field that the keyboard's return key moves to. */
  nextName?: Path<Values>;
}

/** A text field that is bound to a value of `form`. */
export function FormField<Values extends FieldValues>({
  form,
  name,
  rules,
  nextName,
  ...props
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control: form.control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      returnKeyType={nextName && 'next'}
      submitBehavior={nextName && 'submit'}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
      {...props}
    />
  );
}
