import { INCIDENT_OUTCOMES, MAX_INCIDENT_TEXT_LENGTH, type CloseIncidentRequest } from '@adey/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { createTextRules } from '../../../components/fieldRules';
import { FormError, FormField } from '../../../components/FormField';
import { ChoiceField } from '../../../components/Safety/ChoiceField';
import { closeIncident } from '../../../hooks/useIncidents';
import { setFormErrors } from '../../../i18n';

interface CloseIncidentDialogProps {
  incidentId: string;
  onClose: () => void;
}

const NOTE_LIMITS = { minLength: 0, maxLength: MAX_INCIDENT_TEXT_LENGTH };

export function CloseIncidentDialog({
  incidentId,
  onClose,
}: CloseIncidentDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<Required<CloseIncidentRequest>>({ defaultValues: { note: '' } });
  const submitOutcome = form.handleSubmit((values) =>
    closeIncident(incidentId, values).then(onClose, (error) => setFormErrors(form, error)),
  );

  return (
    <Dialog title={t('incidents.close')} message={t('incidents.closeHint')} onClose={onClose}>
      <ChoiceField
        control={form.control}
        name="outcome"
        label={t('incidents.outcome')}
        requiredMessage={t('incidents.outcomeRequired')}
        options={INCIDENT_OUTCOMES.map((value) => ({
          value,
          label: t(`incidents.outcomes.${value}`),
        }))}
      />
      <FormField
        multiline
        control={form.control}
        name="note"
        label={t('incidents.closingNote')}
        rules={createTextRules(NOTE_LIMITS)}
      />
      <FormError control={form.control} />
      <Button
        label={t('incidents.close')}
        loading={form.formState.isSubmitting}
        onPress={submitOutcome}
      />
    </Dialog>
  );
}
