import type { ReactElement } from 'react';
import {
  useController,
  useFormState,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { ErrorNotice } from './Notice';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values>;
  name: Name;
  /** A rule's message is an error code, such as `required`, or translated text. */
  rules?: UseControllerProps<Values, Name>['rules'];
}

interface FormErrorProps<Values extends FieldValues> {
  control: Control<Values>;
}

export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...textFieldProps
}: FormFieldProps<Values, Name>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && (fieldState.error.message || 'invalid')}
      {...textFieldProps}
    />
  );
}

/** Shows the form's root error: a failure that belongs to no single field. */
export function FormError<Values extends FieldValues>({
  control,
}: FormErrorProps<Values>): ReactElement {
  const { errors } = useFormState({ control });
  return <ErrorNotice error={errors.root?.message} />;
}
