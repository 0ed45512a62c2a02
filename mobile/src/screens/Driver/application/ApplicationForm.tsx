import type { DriverProfile } from '@adey/core';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/ConfirmDialog';
import { ApprovalNotice } from '../../../components/Driver/ApprovalNotice';
import { FormError } from '../../../components/FormField';
import { Notice } from '../../../components/Notice';
import { LoadingState } from '../../../components/States';
import { submitApplication } from '../../../hooks/useApplication';
import { setFormErrors } from '../../../i18n';
import { useCurrentUser } from '../../../store/sessionStore';
import { draftStorage, restoreDraft } from './applicationDraft';
import { CarFields, LicenceFields, PersonFields } from './ApplicationFields';
import {
  getDefaultValues,
  toApplicationRequest,
  type ApplicationValues,
} from './applicationValues';

interface ApplicationFormProps {
  /** Null for a first application. */
  application: DriverProfile | null;
  onSubmitted?: () => void;
}

export function ApplicationForm({ application, onSubmitted }: ApplicationFormProps): ReactElement {
  const { t } = useTranslation();
  const userName = useCurrentUser()?.name ?? '';
  const form = useForm<ApplicationValues>({
    defaultValues: async () => (await restoreDraft()) ?? getDefaultValues(application, userName),
  });
  const { errors, isLoading, isSubmitting } = form.formState;
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');

  useEffect(() => {
    const subscription = form.watch((_values, { type }) => {
      if (type === 'change') void draftStorage.write({ values: form.getValues() });
    });
    return subscription.unsubscribe;
  }, [form]);

  function confirmNewReview(): Promise<boolean> {
    return confirmAction({
      title: t('driver.application.confirmChange.title'),
      message: t('driver.application.confirmChange.message'),
      confirmLabel: t('driver.application.confirmChange.confirm'),
    });
  }

  const submitForm = form.handleSubmit(async (values) => {
    if (application?.approval === 'approved' && !(await confirmNewReview())) return;
    try {
      await submitApplication(toApplicationRequest(values));
      await draftStorage.remove();
      onSubmitted?.();
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  if (isLoading) return <LoadingState />;
  return (
    <>
      {application?.approval === 'rejected' ? (
        <ApprovalNotice application={application} />
      ) : (
        <AppText color="textMuted">{t('driver.application.intro')}</AppText>
      )}
      <PersonFields form={form} savedPhotoUrl={application?.portraitUrl} />
      <LicenceFields form={form} savedPhotoUrl={application?.licencePhotoUrl} />
      <CarFields form={form} />
      {hasFieldErrors && <Notice tone="danger" message={t('driver.application.checkFields')} />}
      <FormError control={form.control} />
      <Button label={t('driver.application.submit')} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
