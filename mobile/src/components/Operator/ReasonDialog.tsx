import { MAX_REASON_LENGTH } from '@adey/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { setFormErrors } from '../../i18n';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { createTextRules } from '../fieldRules';
import { FormError, FormField } from '../FormField';

interface ReasonDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export const REASON_RULES = createTextRules({ maxLength: MAX_REASON_LENGTH });

/** Asks for the reason of an action. Open while mounted, and closes once `onSubmit` succeeds. */
export function ReasonDialog({
  confirmLabel,
  danger,
  onSubmit,
  ...dialogProps
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  const submitForm = form.handleSubmit(({ reason }) =>
    onSubmit(reason).then(dialogProps.onClose, (error) => setFormErrors(form, error)),
  );

  return (
    <Dialog {...dialogProps}>
      <FormField
        autoFocus
        control={form.control}
        name="reason"
        label={t('operator.reason')}
        rules={REASON_RULES}
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button
        label={confirmLabel}
        variant={danger ? 'dangerFilled' : 'primary'}
        loading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Dialog>
  );
}
