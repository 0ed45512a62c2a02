import { normalizeText, type User } from '@adey/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { UploadFile } from '../../api/multipart';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/ConfirmDialog';
import { FormError } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { PhotoPicker } from '../../components/PhotoPicker';
import { ProfileFields, type ProfileValues } from '../../components/ProfileFields';
import { useConfirmDiscard } from '../../components/useConfirmDiscard';
import { useSaveProfilePhoto } from '../../hooks/useSaveProfilePhoto';
import { i18n, setFormErrors } from '../../i18n';
import { updateAccount } from '../../store/sessionStore';

interface ProfileProps {
  user: User;
}

/** A change of name or photo sets a driver back to pending, so she is asked first. */
async function confirmIdentityChange(user: User): Promise<boolean> {
  if (user.role !== 'driver') return true;
  return confirmAction({
    title: i18n.t('settings.review.title'),
    message: i18n.t('settings.review.message'),
    confirmLabel: i18n.t('settings.review.confirm'),
  });
}

export function ProfilePhoto({ user }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const {
    mutate: savePhoto,
    variables: submittedPhoto = null,
    isPending,
    isSuccess,
    error,
  } = useSaveProfilePhoto();
  // Passengers must see a driver's portrait, so she can only replace it.
  const canRemovePhoto = user.photoUrl !== null && user.role !== 'driver';

  async function changePhoto(photo: UploadFile): Promise<void> {
    if (await confirmIdentityChange(user)) savePhoto(photo);
  }

  return (
    <>
      <PhotoPicker
        kind="portrait"
        label={t('settings.profile.photo')}
        hint={t(isPending ? 'settings.profile.savingPhoto' : 'settings.profile.photoHint')}
        value={isSuccess ? null : submittedPhoto}
        savedPhotoUrl={user.photoUrl}
        onChange={changePhoto}
        onRemove={canRemovePhoto ? () => savePhoto(null) : undefined}
        error={error?.code}
      />
      {error?.isTransient && (
        <Button
          variant="secondary"
          size="small"
          label={t('common.retry')}
          onPress={() => savePhoto(submittedPhoto)}
        />
      )}
    </>
  );
}

export function ProfileForm({ user }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<ProfileValues>({ defaultValues: { name: user.name, phone: user.phone } });
  const { isDirty, isSubmitting } = form.formState;
  const [hasSaved, setHasSaved] = useState(false);
  useConfirmDiscard(isDirty);

  const submitProfile = form.handleSubmit(async (values) => {
    const hasNameChanged = normalizeText(values.name) !== user.name;
    if (hasNameChanged && !(await confirmIdentityChange(user))) return;
    try {
      await updateAccount(values);
      form.reset(values);
      setHasSaved(true);
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <FormProvider {...form}>
      <ProfileFields onSubmit={submitProfile} />
      <FormError control={form.control} />
      {isDirty && (
        <Button label={t('common.save')} loading={isSubmitting} onPress={submitProfile} />
      )}
      {hasSaved && !isDirty && (
        <Notice tone="success" icon={CircleCheck} message={t('settings.profile.saved')} />
      )}
    </FormProvider>
  );
}
