import { countCharacters, MAX_NOTE_LENGTH, normalizeText } from '@adey/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { Dialog } from '../../../../components/Dialog';
import { createTextRules } from '../../../../components/fieldRules';
import { FormField } from '../../../../components/FormField';
import { setBookingOptions } from '../../../../store/bookingStore';

interface NoteDialogProps {
  note: string;
  onClose: () => void;
}

const NOTE_RULES = createTextRules({ minLength: 0, maxLength: MAX_NOTE_LENGTH });

export function NoteDialog({ note, onClose }: NoteDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { note } });
  const saveNote = form.handleSubmit((values) => {
    setBookingOptions({ note: normalizeText(values.note) });
    onClose();
  });

  return (
    // Closing also saves, so that a tap on the backdrop loses no text.
    <Dialog title={t('passenger.booking.note')} onClose={() => saveNote()}>
      <FormField
        control={form.control}
        name="note"
        label={t('passenger.booking.noteLabel')}
        placeholder={t('passenger.booking.notePlaceholder')}
        hint={`${countCharacters(form.watch('note'))} / ${MAX_NOTE_LENGTH}`}
        rules={NOTE_RULES}
        autoFocus
        multiline
      />
      <Button label={t('common.save')} onPress={saveNote} />
    </Dialog>
  );
}
