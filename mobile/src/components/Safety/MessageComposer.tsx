import { DRIVER_PHRASES, MAX_MESSAGE_LENGTH, PASSENGER_PHRASES } from '@adey/core';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendMessage } from '../../hooks/useTripMessages';
import { Chip } from '../Chip';
import { createTextRules } from '../fieldRules';
import { Row } from '../Flex';
import { FormField } from '../FormField';
import { IconButton } from '../IconButton';
import { ErrorNotice } from '../Notice';

interface MessageComposerProps {
  tripId: string;
  isDriver: boolean;
}

export function MessageComposer({ tripId, isDriver }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const sending = useSendMessage(tripId);
  const form = useForm({ defaultValues: { text: '' } });
  const submitText = form.handleSubmit((values) =>
    sending.mutate(values, { onSuccess: () => form.reset() }),
  );

  return (
    <>
      <Row wrap gap="sm">
        {(isDriver ? DRIVER_PHRASES : PASSENGER_PHRASES).map((phrase) => (
          <Chip
            key={phrase}
            label={t(`safety.messages.phrases.${phrase}`)}
            disabled={sending.isPending}
            onPress={() => sending.mutate({ phrase })}
          />
        ))}
      </Row>
      <ErrorNotice error={sending.error} />
      <FormField
        hideLabel
        control={form.control}
        name="text"
        label={t('safety.messages.write')}
        placeholder={t('safety.messages.write')}
        rules={createTextRules({ maxLength: MAX_MESSAGE_LENGTH })}
        returnKeyType="send"
        onSubmitEditing={submitText}
        trailing={
          <IconButton
            variant="plain"
            color="brand"
            icon={SendHorizontal}
            label={t('safety.messages.send')}
            disabled={sending.isPending}
            onPress={submitText}
          />
        }
      />
    </>
  );
}
