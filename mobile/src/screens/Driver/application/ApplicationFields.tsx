import {
  getLicenceExpiryError,
  MAX_CAR_FIELD_LENGTH,
  MAX_LICENCE_NO_LENGTH,
  normalizePlate,
} from '@adey/core';
import type { ReactElement, ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getServerNow } from '../../../api/serverClock';
import { AppText } from '../../../components/AppText';
import { Checkbox } from '../../../components/Checkbox';
import { DayField } from '../../../components/DateTime';
import { createTextRules, NAME_RULES } from '../../../components/fieldRules';
import { Column } from '../../../components/Flex';
import { FormField } from '../../../components/FormField';
import { PhotoPicker } from '../../../components/PhotoPicker';
import { spacing } from '../../../theme';
import { draftStorage } from './applicationDraft';
import type { ApplicationValues, PhotoFieldName } from './applicationValues';

interface FieldsProps {
  form: UseFormReturn<ApplicationValues>;
}

interface FieldsWithPhotoProps extends FieldsProps {
  /** The photo of the previous submission, which is kept unless the driver picks another. */
  savedPhotoUrl?: string | null;
}

interface PhotoFieldProps extends FieldsWithPhotoProps {
  name: PhotoFieldName;
}

interface SectionProps {
  title: string;
  children: ReactNode;
}

const CAR_FIELD_NAMES = ['carMake', 'carModel', 'carColour'] as const;

export function PersonFields({ form, savedPhotoUrl }: FieldsWithPhotoProps): ReactElement {
  const { t } = useTranslation();
  const declaration = useController({
    control: form.control,
    name: 'isWoman',
    rules: { required: t('driver.application.declarationRequired') },
  });

  return (
    <Section title={t('driver.application.sections.person')}>
      <FormField
        control={form.control}
        name="name"
        label={t('driver.application.fields.name')}
        hint={t('driver.application.hints.name')}
        autoComplete="name"
        autoCapitalize="words"
        rules={NAME_RULES}
      />
      <Checkbox
        label={t('driver.application.fields.isWoman')}
        value={declaration.field.value}
        onChange={declaration.field.onChange}
        error={declaration.fieldState.error?.message}
      />
      <PhotoField form={form} name="portrait" savedPhotoUrl={savedPhotoUrl} />
    </Section>
  );
}

export function LicenceFields({ form, savedPhotoUrl }: FieldsWithPhotoProps): ReactElement {
  const { t } = useTranslation();
  const expiry = useController({
    control: form.control,
    name: 'licenceExpiry',
    rules: { validate: (day) => getLicenceExpiryError(day, getServerNow()) ?? true },
  });

  return (
    <Section title={t('driver.application.sections.licence')}>
      <FormField
        control={form.control}
        name="licenceNo"
        label={t('driver.application.fields.licenceNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        rules={createTextRules({ maxLength: MAX_LICENCE_NO_LENGTH })}
      />
      <DayField
        label={t('driver.application.fields.licenceExpiry')}
        value={expiry.field.value}
        onChange={expiry.field.onChange}
        error={expiry.fieldState.error?.message}
      />
      <PhotoField form={form} name="licencePhoto" savedPhotoUrl={savedPhotoUrl} />
    </Section>
  );
}

export function CarFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('driver.application.sections.car')}>
      <FormField
        control={form.control}
        name="plate"
        label={t('driver.application.fields.plate')}
        placeholder={t('driver.application.examples.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
        rules={{
          required: 'required',
          validate: (text) => normalizePlate(text) !== null || 'invalid_plate',
        }}
      />
      {CAR_FIELD_NAMES.map((name) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={t(`driver.application.fields.${name}`)}
          placeholder={t(`driver.application.examples.${name}`)}
          autoCapitalize="words"
          rules={createTextRules({ maxLength: MAX_CAR_FIELD_LENGTH })}
        />
      ))}
    </Section>
  );
}

function PhotoField({ form, name, savedPhotoUrl }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { required: !savedPhotoUrl && t('driver.application.photoRequired') },
  });

  return (
    <PhotoPicker
      kind={name === 'portrait' ? 'portrait' : 'document'}
      label={t(`driver.application.fields.${name}`)}
      hint={t(`driver.application.hints.${name}`)}
      value={field.value}
      savedPhotoUrl={savedPhotoUrl}
      onChange={field.onChange}
      onBeforeOpen={() => draftStorage.write({ values: form.getValues(), pendingPhotoField: name })}
      error={fieldState.error?.message}
    />
  );
}

function Section({ title, children }: SectionProps): ReactElement {
  return (
    <Column style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingVertical: spacing.sm } });
