import { MAX_NOTE_LENGTH, normalizePhone } from '@adey/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toStop } from '../../../api/stops';
import { Button } from '../../../components/Button';
import { ScheduleControl } from '../../../components/DateTime';
import { createTextRules, NAME_RULES, PHONE_RULES } from '../../../components/fieldRules';
import { FormError, FormField } from '../../../components/FormField';
import { Columns } from '../../../components/Operator/Columns';
import { OperatorPage } from '../../../components/Operator/OperatorPage';
import { useConfirmDiscard } from '../../../components/useConfirmDiscard';
import { bookCallerTrip, useCallerHistory } from '../../../hooks/useOperatorTrips';
import { setFormErrors } from '../../../i18n';
import { useIsOffline } from '../../../store/connectionStore';
import type { OperatorScreenProps } from '../routes';
import { BookingPreview } from './BookingPreview';
import { EMPTY_BOOKING } from './bookingValues';
import { StopField, type StopName } from './StopField';

export function CallerBookingScreen({
  navigation,
}: OperatorScreenProps<'CallerBooking'>): ReactElement {
  const { t } = useTranslation();
  // One id for the whole call, so that a retry after a lost response sends no second car.
  const [tripId] = useState(randomUUID);
  const [activeStopName, setActiveStopName] = useState<StopName>('pickup');
  const form = useForm({ defaultValues: EMPTY_BOOKING });
  const [phone, pickup, destination, scheduledFor] = form.watch([
    'rider.phone',
    'pickup',
    'destination',
    'scheduledFor',
  ]);
  const { data: history } = useCallerHistory(normalizePhone(phone));
  const recentStops = history?.stops ?? [];
  const knownName = history?.name ?? '';
  const isOffline = useIsOffline();
  const { isDirty, isSubmitting } = form.formState;
  useConfirmDiscard(isDirty && !isSubmitting);

  useEffect(() => {
    if (!form.getFieldState('rider.name').isDirty)
      form.resetField('rider.name', { defaultValue: knownName });
  }, [form, knownName]);

  const submitForm = form.handleSubmit(async (values) => {
    if (!values.pickup || !values.destination) return;
    try {
      await bookCallerTrip({
        ...values,
        id: tripId,
        pickup: toStop(values.pickup),
        destination: toStop(values.destination),
        scheduledFor: values.scheduledFor?.toISOString(),
      });
      navigation.replace('OperatorTrip', { tripId });
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <OperatorPage title={t('operator.booking.title')} onBack={navigation.goBack}>
      <Columns>
        <>
          <Columns>
            <FormField
              autoFocus
              control={form.control}
              name="rider.phone"
              label={t('operator.booking.phone')}
              rules={PHONE_RULES}
              autoComplete="off"
              inputMode="tel"
              onSubmitEditing={() => form.setFocus('rider.name')}
            />
            <FormField
              control={form.control}
              name="rider.name"
              label={t('operator.booking.name')}
              rules={NAME_RULES}
              autoComplete="off"
              autoCapitalize="words"
              onSubmitEditing={() => form.setFocus('pickup')}
            />
          </Columns>
          <StopField
            control={form.control}
            name="pickup"
            recentStops={recentStops}
            isActive={activeStopName === 'pickup'}
            onFocus={() => setActiveStopName('pickup')}
            onDone={() => form.setFocus('destination')}
          />
          <StopField
            control={form.control}
            name="destination"
            recentStops={recentStops.filter((stop) => stop.address !== pickup?.address)}
            isActive={activeStopName === 'destination'}
            onFocus={() => setActiveStopName('destination')}
            onDone={() => form.setFocus('note')}
          />
          <FormField
            control={form.control}
            name="note"
            label={t('operator.booking.note')}
            rules={createTextRules({ minLength: 0, maxLength: MAX_NOTE_LENGTH })}
            autoComplete="off"
            onSubmitEditing={submitForm}
          />
          <Controller
            control={form.control}
            name="scheduledFor"
            render={({ field, fieldState }) => (
              <ScheduleControl
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </>
        <BookingPreview
          pickup={pickup}
          destination={destination}
          isScheduled={scheduledFor !== null}
        >
          <FormError control={form.control} />
          <Button
            label={t('operator.booking.submit')}
            disabled={isOffline}
            loading={isSubmitting}
            onPress={submitForm}
          />
        </BookingPreview>
      </Columns>
    </OperatorPage>
  );
}
