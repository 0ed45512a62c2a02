import { isReportRange, MAX_REPORT_DAYS, type DayRange } from '@adey/core';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DayField } from '../../../components/DateTime/DayField';
import { Dialog } from '../../../components/Dialog';
import { FormError } from '../../../components/FormField';

interface RangeDialogProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
  onClose: () => void;
}

const FIELD_NAMES = ['from', 'to'] as const;

export function RangeDialog({ range, onChange, onClose }: RangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: range });

  const submitForm = form.handleSubmit((newRange) => {
    if (!isReportRange(newRange)) {
      form.setError('root', { message: t('reports.range.invalid', { maxDays: MAX_REPORT_DAYS }) });
      return;
    }
    onChange(newRange);
    onClose();
  });

  return (
    <Dialog title={t('reports.range.title')} onClose={onClose}>
      {FIELD_NAMES.map((name) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          rules={{ required: 'invalid_date' }}
          render={({ field, fieldState }) => (
            <DayField
              label={t(`reports.range.${name}`)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <FormError control={form.control} />
      <Button label={t('reports.range.show')} onPress={submitForm} />
    </Dialog>
  );
}
