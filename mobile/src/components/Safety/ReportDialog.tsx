import { MAX_INCIDENT_TEXT_LENGTH, REPORT_CATEGORIES, type ReportCategory } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { blockOtherParty, reportIncident } from '../../hooks/useTripSafety';
import { setFormErrors } from '../../i18n';
import { saveReportDraft, useSafetyStore } from '../../store/safetyStore';
import { useCurrentUser } from '../../store/sessionStore';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { createTextRules } from '../fieldRules';
import { FormError, FormField } from '../FormField';
import { ErrorNotice, Notice } from '../Notice';
import { ChoiceField } from './ChoiceField';

interface ReportDialogProps {
  tripId: string;
  onClose: () => void;
}

interface SectionProps {
  tripId: string;
  isDriver: boolean;
}

const TEXT_LIMITS = { minLength: 0, maxLength: MAX_INCIDENT_TEXT_LENGTH };

function ReportForm({ tripId, isDriver }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(() => randomUUID());
  const form = useForm<{ category?: ReportCategory; text: string }>({
    defaultValues: { text: useSafetyStore.getState().reportDrafts[tripId] ?? '' },
  });
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const submitReport = form.handleSubmit((values) =>
    reportIncident({ id, kind: 'report', tripId, ...values }).then(
      () => saveReportDraft(tripId, ''),
      (error) => setFormErrors(form, error),
    ),
  );
  const categories = REPORT_CATEGORIES.filter(
    (category) => !isDriver || category !== 'dangerous_driving',
  );

  if (isSubmitSuccessful) {
    return (
      <Notice
        tone="success"
        icon={Check}
        title={t('safety.report.sent')}
        message={t('safety.report.sentHint')}
      />
    );
  }
  return (
    <>
      <ChoiceField
        control={form.control}
        name="category"
        label={t('safety.report.category')}
        requiredMessage={t('safety.report.categoryRequired')}
        options={categories.map((value) => ({
          value,
          label: t(`safety.report.categories.${value}`),
        }))}
      />
      <FormField
        multiline
        control={form.control}
        name="text"
        label={t('safety.report.details')}
        rules={{
          ...createTextRules(TEXT_LIMITS),
          onChange: () => saveReportDraft(tripId, form.getValues('text')),
        }}
      />
      <FormError control={form.control} />
      <Button label={t('safety.report.submit')} loading={isSubmitting} onPress={submitReport} />
    </>
  );
}

function BlockControl({ tripId, isDriver }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const blocking = useMutation({ mutationFn: () => blockOtherParty(tripId) });

  if (blocking.isSuccess)
    return <Notice tone="success" icon={Ban} message={t('safety.block.done')} />;
  if (!isConfirming) {
    return (
      <Button
        variant="ghost"
        icon={Ban}
        label={t(isDriver ? 'safety.block.passenger' : 'safety.block.driver')}
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <>
      <Notice tone="neutral" icon={Ban} message={t('safety.block.hint')}>
        <Button
          variant="dangerFilled"
          size="small"
          label={t('safety.block.confirm')}
          loading={blocking.isPending}
          onPress={() => blocking.mutate()}
        />
      </Notice>
      <ErrorNotice error={blocking.error} />
    </>
  );
}

export function ReportDialog({ tripId, onClose }: ReportDialogProps): ReactElement {
  const { t } = useTranslation();
  const isDriver = useCurrentUser()?.role === 'driver';

  return (
    <Dialog title={t('safety.report.title')} message={t('safety.report.hint')} onClose={onClose}>
      <ReportForm tripId={tripId} isDriver={isDriver} />
      <BlockControl tripId={tripId} isDriver={isDriver} />
    </Dialog>
  );
}
