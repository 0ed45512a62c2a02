import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { FormError } from '../../../components/FormField';
import { setFormErrors } from '../../../i18n';

interface ApprovalFormProps {
  onApprove: () => Promise<void>;
}

const CONFIRMATION_NAMES = ['confirmWoman', 'confirmDocuments'] as const;

export function ApprovalForm({ onApprove }: ApprovalFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { confirmWoman: false, confirmDocuments: false } });
  const submitForm = form.handleSubmit(() =>
    onApprove().catch((error) => setFormErrors(form, error)),
  );

  return (
    <>
      {CONFIRMATION_NAMES.map((name) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          rules={{ required: t('operator.applications.confirmRequired') }}
          render={({ field, fieldState }) => (
            <Checkbox
              label={t(`operator.applications.${name}`)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <FormError control={form.control} />
      <Button
        label={t('operator.applications.approve')}
        loading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
