import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { FieldError } from '../FieldError';
import { Column } from '../Flex';
import { FilterChips } from '../Operator/FilterChips';

interface ChoiceFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  options: { value: string; label: string }[];
  /** Shown when the form is submitted with no option selected. */
  requiredMessage: string;
}

/** A required choice of one option, as wrapping chips. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  ...chipProps
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: requiredMessage },
  });

  return (
    <Column gap="sm">
      <FilterChips<string> value={field.value} onChange={field.onChange} {...chipProps} />
      <FieldError error={fieldState.error?.message} />
    </Column>
  );
}
