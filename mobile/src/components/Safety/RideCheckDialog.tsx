import type { RideCheckAnswer } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { answerRideCheck, dismissRideCheck, useRideCheck } from '../../hooks/useTripSafety';
import { showSheet } from '../../store/safetyStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { ErrorNotice } from '../Notice';

interface RideCheckDialogProps {
  tripId: string;
}

export function RideCheckDialog({ tripId }: RideCheckDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const check = useRideCheck(tripId);
  const reply = useMutation({
    mutationFn: (answer: RideCheckAnswer) => answerRideCheck(tripId, answer),
  });
  if (!check) return null;

  // SOS and the emergency numbers must not wait for the request. If it fails, the check times out
  // on the server, which also reaches the desk.
  const requestHelp = (): void => {
    dismissRideCheck(tripId);
    showSheet({ type: 'safety' });
    reply.mutate('not_ok', { onSuccess: () => showSheet({ type: 'safety', isDeskAlerted: true }) });
  };

  return (
    <Dialog
      title={t('safety.check.title')}
      message={t(`safety.check.causes.${check.cause}`)}
      onClose={() => dismissRideCheck(tripId)}
    >
      <ErrorNotice error={reply.error} />
      <Button
        size="large"
        label={t('safety.check.yes')}
        loading={reply.isPending}
        onPress={() => reply.mutate('ok')}
      />
      <Button size="large" variant="danger" label={t('safety.check.no')} onPress={requestHelp} />
      <AppText variant="caption" color="textMuted" align="center">
        {t('safety.check.hint')}
      </AppText>
    </Dialog>
  );
}
