import { normalizePhone } from '@adey/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { CONTACT_RULES, NAME_RULES, PHONE_RULES } from '../../../components/fieldRules';
import { FormError, FormField } from '../../../components/FormField';
import { grantOperator } from '../../../hooks/useOperatorPeople';
import { setFormErrors } from '../../../i18n';

interface GrantOperatorDialogProps {
  onClose: () => void;
}

export function GrantOperatorDialog({ onClose }: GrantOperatorDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: '', contact: '', phone: '' } });
  const submitForm = form.handleSubmit((values) =>
    grantOperator(values).then(onClose, (error) => setFormErrors(form, error)),
  );

  function copyContactToPhone(): void {
    const { contact, phone } = form.getValues();
    if (!phone) form.setValue('phone', normalizePhone(contact) ?? '');
  }

  return (
    <Dialog
      title={t('operator.operators.grant')}
      message={t('operator.operators.grantHint')}
      onClose={onClose}
    >
      <FormField
        autoFocus
        control={form.control}
        name="name"
        label={t('operator.labels.name')}
        rules={NAME_RULES}
        autoComplete="off"
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('contact')}
      />
      <FormField
        control={form.control}
        name="contact"
        label={t('operator.operators.contact')}
        rules={{ ...CONTACT_RULES, onBlur: copyContactToPhone }}
        autoComplete="off"
        autoCapitalize="none"
        inputMode="email"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        control={form.control}
        name="phone"
        label={t('operator.labels.phone')}
        rules={PHONE_RULES}
        autoComplete="off"
        inputMode="tel"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button
        label={t('operator.operators.confirmGrant')}
        loading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Dialog>
  );
}
