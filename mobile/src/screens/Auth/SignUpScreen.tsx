import { normalizePhone, type SignUpRequest } from '@adey/core';
import CarFront from 'lucide-react-native/icons/car-front';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Column } from '../../components/Flex';
import { FormError } from '../../components/FormField';
import { ListRow } from '../../components/ListRow';
import { ProfileFields } from '../../components/ProfileFields';
import { Screen } from '../../components/Screen';
import { openPrivacyPolicy } from '../../device/privacyPolicy';
import { getLanguage, setFormErrors } from '../../i18n';
import { signOut, signUp, useSessionStore } from '../../store/sessionStore';
import { colors, spacing } from '../../theme';

const ROLE_OPTIONS = [
  { role: 'passenger', icon: UserRound },
  { role: 'driver', icon: CarFront },
] as const;

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const contact = useSessionStore((session) => session.contact);
  const form = useForm<SignUpRequest>({
    defaultValues: { name: '', phone: normalizePhone(contact ?? '') ?? '' },
  });

  const submitAccount = form.handleSubmit((values) =>
    signUp({ ...values, language: getLanguage() }).catch((error) => setFormErrors(form, error)),
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t('auth.signUp.title')}
        onBack={signOut}
        contentStyle={styles.content}
        footer={
          <>
            <FormError control={form.control} />
            <Button
              label={t('auth.signUp.submit')}
              loading={form.formState.isSubmitting}
              onPress={submitAccount}
            />
          </>
        }
      >
        <RoleField />
        <ProfileFields onSubmit={submitAccount} />
        <Button
          role="link"
          variant="ghost"
          size="small"
          label={t('settings.about.privacy')}
          onPress={openPrivacyPolicy}
        />
      </Screen>
    </FormProvider>
  );
}

function RoleField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<SignUpRequest, 'role'>({
    name: 'role',
    rules: { required: t('auth.signUp.roleRequired') },
  });

  return (
    <Column gap="sm">
      <AppText variant="caption" color="textMuted">
        {t('auth.signUp.role')}
      </AppText>
      <Column role="radiogroup" aria-label={t('auth.signUp.role')} gap="sm">
        {ROLE_OPTIONS.map(({ role, icon }) => {
          const isSelected = field.value === role;
          return (
            <ListRow
              key={role}
              role="radio"
              aria-label={t(`common.roles.${role}`)}
              accessibilityHint={t(`auth.signUp.${role}`)}
              aria-checked={isSelected}
              icon={icon}
              title={t(`common.roles.${role}`)}
              subtitle={t(`auth.signUp.${role}`)}
              trailing={
                isSelected ? (
                  <CircleCheck color={colors.brand} />
                ) : (
                  <Circle color={colors.outline} />
                )
              }
              onPress={() => field.onChange(role)}
              style={isSelected && styles.selectedRole}
            />
          );
        })}
      </Column>
      <FieldError error={fieldState.error?.message} />
      <AppText variant="small" color="textMuted">
        {t('auth.signUp.roleHint')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  selectedRole: { borderColor: colors.brand },
});
