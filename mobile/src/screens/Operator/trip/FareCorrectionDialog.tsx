import { MAX_CORRECTED_FARE, type OperatorTrip } from '@adey/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { FormError, FormField } from '../../../components/FormField';
import { REASON_RULES } from '../../../components/Operator/ReasonDialog';
import { correctTrip } from '../../../hooks/useOperatorTrips';
import { formatBirr, setFormErrors } from '../../../i18n';
import { createBirrRules, parseBirr } from '../birrInput';

interface FareCorrectionDialogProps {
  trip: OperatorTrip;
  onClose: () => void;
}

export function FareCorrectionDialog({ trip, onClose }: FareCorrectionDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { finalFare: '', reason: '' } });
  const submitForm = form.handleSubmit(({ finalFare, reason }) =>
    correctTrip(trip.id, 'fare', {
      finalFare: parseBirr(finalFare, MAX_CORRECTED_FARE),
      reason,
      version: trip.version,
    }).then(onClose, (error) => setFormErrors(form, error)),
  );

  return (
    <Dialog
      title={t('operator.corrections.fare.label')}
      message={t('operator.corrections.fare.hint', { fare: formatBirr(trip.finalFare ?? 0) })}
      onClose={onClose}
    >
      <FormField
        autoFocus
        control={form.control}
        name="finalFare"
        label={t('operator.corrections.newFare')}
        rules={createBirrRules(MAX_CORRECTED_FARE)}
        inputMode="numeric"
        onSubmitEditing={() => form.setFocus('reason')}
      />
      <FormField
        control={form.control}
        name="reason"
        label={t('operator.reason')}
        rules={REASON_RULES}
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button
        label={t('operator.corrections.fare.label')}
        loading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Dialog>
  );
}
