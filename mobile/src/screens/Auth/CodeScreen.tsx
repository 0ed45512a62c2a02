import { CODE_LENGTH, CODE_RESEND_INTERVAL_MS, normalizeCode, SECOND_MS } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAuthAccessory } from '../../hooks/useAuthAccessory';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useNow } from '../../hooks/useNow';
import { setFormErrors } from '../../i18n';
import { sendCode, type CodeRequest } from '../../store/codeRequestStore';
import { verifyCode } from '../../store/sessionStore';
import { spacing } from '../../theme';

interface CodeScreenProps {
  codeRequest: CodeRequest;
  onBack: () => void;
}

interface ResendButtonProps {
  codeRequest: CodeRequest;
  onResent: () => void;
}

export function CodeScreen({ codeRequest, onBack }: CodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const accessory = useAuthAccessory();
  const form = useForm({ defaultValues: { code: '' } });
  const { isSubmitting } = form.formState;
  useHardwareBack(onBack);

  const verifyForm = form.handleSubmit(async (values) => {
    const code = normalizeCode(values.code);
    if (code === null) {
      form.setError('code', { message: t('auth.code.incomplete') });
      return;
    }
    await verifyCode(codeRequest.contact, code).catch((error) =>
      setFormErrors(form, error, 'code'),
    );
  });

  // The sixth digit submits the form, and Enter just after it must not use up a second attempt.
  function submitCode(): void {
    if (!isSubmitting) void verifyForm();
  }

  function submitCompleteCode(): void {
    if (normalizeCode(form.getValues('code')) !== null) submitCode();
  }

  return (
    <Screen
      title={t('auth.code.title')}
      onBack={onBack}
      contentStyle={styles.content}
      footer={<Button label={t('common.continue')} loading={isSubmitting} onPress={submitCode} />}
    >
      <AppText color="textMuted">{t('auth.code.sentTo', { contact: codeRequest.contact })}</AppText>
      <FormField
        control={form.control}
        name="code"
        rules={{ onChange: submitCompleteCode }}
        label={t('auth.code.label')}
        placeholder={'•'.repeat(CODE_LENGTH)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submitCode}
        style={styles.input}
      />
      <ResendButton codeRequest={codeRequest} onResent={() => form.reset()} />
      {accessory}
    </Screen>
  );
}

function ResendButton({ codeRequest, onResent }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const resend = useMutation({
    mutationFn: () => sendCode(codeRequest.contact),
    onSuccess: onResent,
  });
  // The absolute value ends the wait if the clock was corrected backwards after the request.
  const elapsedMs = Math.abs(useNow().getTime() - codeRequest.sentAtMs);
  const seconds = Math.ceil((CODE_RESEND_INTERVAL_MS - elapsedMs) / SECOND_MS);

  return (
    <>
      {resend.isSuccess && <Notice tone="success" message={t('auth.code.resent')} />}
      <ErrorNotice error={resend.error} />
      {seconds > 0 ? (
        <AppText variant="caption" color="textMuted" align="center">
          {t('auth.code.resendIn', { seconds })}
        </AppText>
      ) : (
        <Button
          variant="secondary"
          size="small"
          label={t('auth.code.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  input: { minHeight: 72, fontSize: 30, letterSpacing: 8, textAlign: 'center' },
});
