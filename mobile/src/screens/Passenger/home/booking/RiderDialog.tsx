import { normalizeText, type Rider } from '@adey/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { Dialog } from '../../../../components/Dialog';
import { NAME_RULES, PHONE_RULES } from '../../../../components/fieldRules';
import { FormField } from '../../../../components/FormField';
import { usePublicConfig } from '../../../../hooks/usePublicConfig';
import { setBookingOptions } from '../../../../store/bookingStore';

interface RiderDialogProps {
  rider: Rider | null;
  onClose: () => void;
}

export function RiderDialog({ rider, onClose }: RiderDialogProps): ReactElement {
  const { t } = useTranslation();
  const isSmsEnabled = usePublicConfig()?.smsEnabled ?? true;
  const form = useForm<Rider>({ defaultValues: rider ?? { name: '', phone: '' } });

  function applyRider(nextRider: Rider | null): void {
    setBookingOptions({ rider: nextRider });
    onClose();
  }

  const saveRider = form.handleSubmit(({ name, phone }) =>
    applyRider({ name: normalizeText(name), phone }),
  );

  return (
    <Dialog
      title={t('passenger.booking.rider')}
      message={t(
        isSmsEnabled ? 'passenger.booking.riderHint' : 'passenger.booking.riderHintWithoutSms',
      )}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('passenger.booking.riderName')}
        rules={NAME_RULES}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        control={form.control}
        name="phone"
        label={t('passenger.booking.riderPhone')}
        rules={PHONE_RULES}
        inputMode="tel"
        onSubmitEditing={saveRider}
      />
      <Button label={t('common.save')} onPress={saveRider} />
      {rider && (
        <Button
          variant="secondary"
          label={t('passenger.booking.removeRider')}
          onPress={() => applyRider(null)}
        />
      )}
    </Dialog>
  );
}
