import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NAME_RULES, PHONE_RULES } from './fieldRules';
import { FormField } from './FormField';

export interface ProfileValues {
  name: string;
  phone: string;
}

interface ProfileFieldsProps {
  onSubmit: () => void;
}

/** The name and phone fields of the enclosing `FormProvider`. */
export function ProfileFields({ onSubmit }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ProfileValues>();

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('auth.profile.name')}
        rules={NAME_RULES}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label={t('auth.profile.phone')}
        hint={t('auth.profile.phoneHint')}
        rules={PHONE_RULES}
        placeholder="+251 9…"
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
