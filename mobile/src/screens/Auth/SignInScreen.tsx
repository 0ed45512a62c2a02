import { normalizeContact } from '@adey/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DaisyLogo } from '../../components/DaisyLogo';
import { CONTACT_RULES } from '../../components/fieldRules';
import { Column, Row } from '../../components/Flex';
import { FormField } from '../../components/FormField';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Screen } from '../../components/Screen';
import { useAuthAccessory } from '../../hooks/useAuthAccessory';
import { usePublicConfig } from '../../hooks/usePublicConfig';
import { setFormErrors } from '../../i18n';
import { startCodeRequest } from '../../store/codeRequestStore';
import { spacing } from '../../theme';

interface SignInScreenProps {
  initialContact: string;
}

export function SignInScreen({ initialContact }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const accessory = useAuthAccessory();

  return (
    <Screen footer={<ContactForm initialContact={initialContact} />}>
      <LanguageSwitch style={styles.languageSwitch} />
      <Column justify="center" style={styles.brand}>
        <DaisyLogo size={76} />
        <Row accessible role="heading" gap="sm" align="baseline">
          <AppText variant="display">{t('common.appName', { lng: 'en' })}</AppText>
          <AppText variant="display" color="brand">
            {t('common.appName', { lng: 'am' })}
          </AppText>
        </Row>
        <AppText color="textMuted">{t('auth.signIn.tagline')}</AppText>
      </Column>
      {accessory}
    </Screen>
  );
}

function ContactForm({ initialContact }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const isSmsEnabled = usePublicConfig()?.smsEnabled ?? true;
  const form = useForm({ defaultValues: { contact: initialContact } });

  const submitContact = form.handleSubmit(({ contact }) =>
    startCodeRequest(normalizeContact(contact) ?? contact).catch((error) =>
      setFormErrors(form, error, 'contact'),
    ),
  );

  return (
    <Column>
      <FormField
        control={form.control}
        name="contact"
        rules={CONTACT_RULES}
        label={t('auth.signIn.contact')}
        placeholder={isSmsEnabled ? '09…' : 'name@example.com'}
        // This keypad has digits, "+" and "@".
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitContact}
      />
      <Button
        label={t('auth.signIn.submit')}
        loading={form.formState.isSubmitting}
        onPress={submitContact}
      />
      <AppText variant="caption" color="textMuted" align="center" style={styles.hint}>
        {t(isSmsEnabled ? 'auth.signIn.hint' : 'auth.signIn.emailOnlyHint')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  languageSwitch: { alignSelf: 'flex-end', width: 200, marginTop: spacing.lg },
  brand: { flexGrow: 1 },
  hint: { paddingVertical: spacing.sm },
});
