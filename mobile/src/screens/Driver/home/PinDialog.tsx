import { PIN_LENGTH, type Trip } from '@adey/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { FormField } from '../../../components/FormField';
import { Notice } from '../../../components/Notice';
import { setFormErrors } from '../../../i18n';
import { useIsOffline } from '../../../store/connectionStore';
import { startTrip } from '../../../store/tripActions';
import { spacing, textVariants } from '../../../theme';

interface PinDialogProps {
  trip: Trip;
  onClose: () => void;
}

const PIN_PATTERN = new RegExp(`^\\d{${PIN_LENGTH}}$`);

export function PinDialog({ trip, onClose }: PinDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useForm({ defaultValues: { pin: '' } });
  const submitPin = form.handleSubmit(({ pin }) =>
    startTrip(trip.id, pin).catch((error: unknown) => setFormErrors(form, error, 'pin')),
  );

  return (
    <Dialog
      title={t('driver.pin.title')}
      message={t('driver.pin.message', { name: trip.passenger.firstName })}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="pin"
        label={t('driver.pin.label')}
        autoFocus
        inputMode="numeric"
        maxLength={PIN_LENGTH}
        onSubmitEditing={submitPin}
        rules={{ validate: (pin) => PIN_PATTERN.test(pin) || t('driver.pin.incomplete') }}
        style={styles.input}
      />
      {isOffline && <Notice message={t('driver.pin.needsConnection')} />}
      <Button
        label={t('driver.pin.submit')}
        loading={form.formState.isSubmitting}
        onPress={submitPin}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: textVariants.figure.fontSize, letterSpacing: spacing.md, textAlign: 'center' },
});
