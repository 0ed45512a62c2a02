import { MAX_INCIDENT_TEXT_LENGTH } from '@adey/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { createTextRules } from '../../../components/fieldRules';
import { FormError, FormField } from '../../../components/FormField';
import { addIncidentNote } from '../../../hooks/useIncidents';
import { setFormErrors } from '../../../i18n';

interface IncidentNoteFormProps {
  incidentId: string;
}

export function IncidentNoteForm({ incidentId }: IncidentNoteFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { text: '' } });
  const submitNote = form.handleSubmit(({ text }) =>
    addIncidentNote(incidentId, text).then(
      () => form.setValue('text', ''),
      (error) => setFormErrors(form, error),
    ),
  );

  return (
    <>
      <FormField
        multiline
        control={form.control}
        name="text"
        label={t('incidents.note')}
        rules={createTextRules({ maxLength: MAX_INCIDENT_TEXT_LENGTH })}
      />
      <FormError control={form.control} />
      <Button
        variant="secondary"
        size="small"
        label={t('incidents.addNote')}
        loading={form.formState.isSubmitting}
        onPress={submitNote}
      />
    </>
  );
}
