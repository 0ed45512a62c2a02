import { LANGUAGES } from '@adey/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { NAME_RULES, PHONE_RULES } from '../../components/fieldRules';
import { Column } from '../../components/Flex';
import { FormError, FormField } from '../../components/FormField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { saveContact } from '../../hooks/useTrustedContacts';
import { getLanguage, LANGUAGE_NAMES, setFormErrors } from '../../i18n';

interface AddContactDialogProps {
  onClose: () => void;
}

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function AddContactDialog({ onClose }: AddContactDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: '', phone: '', language: getLanguage() } });
  const submitContact = form.handleSubmit((values) =>
    saveContact(values).then(onClose, (error) => setFormErrors(form, error)),
  );

  return (
    <Dialog title={t('safety.contacts.add')} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label={t('safety.contacts.name')}
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('phone')}
        rules={NAME_RULES}
      />
      <FormField
        control={form.control}
        name="phone"
        label={t('safety.contacts.phone')}
        keyboardType="phone-pad"
        onSubmitEditing={submitContact}
        rules={PHONE_RULES}
      />
      <Column gap="sm">
        <AppText variant="caption" color="textMuted">
          {t('safety.contacts.language')}
        </AppText>
        <SegmentedControl
          label={t('safety.contacts.language')}
          options={LANGUAGE_OPTIONS}
          value={form.watch('language')}
          onChange={(language) => form.setValue('language', language)}
        />
      </Column>
      <FormError control={form.control} />
      <Button
        label={t('common.save')}
        loading={form.formState.isSubmitting}
        onPress={submitContact}
      />
    </Dialog>
  );
}
