import { MAX_FARE_RATE, type FareConfig, type FareRates } from '@adey/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Flex';
import { FormError, FormField } from '../../../components/FormField';
import { Notice } from '../../../components/Notice';
import { Columns } from '../../../components/Operator/Columns';
import { Panel } from '../../../components/Operator/Panel';
import { saveFareRates } from '../../../hooks/useFareConfig';
import { setFormErrors } from '../../../i18n';
import { createBirrRules, parseBirr } from '../birrInput';
import { FareExample } from './FareExample';
import { RATE_NAMES } from './rateNames';

interface FareFormProps {
  /** The latest saved rates, which another operator may change while this form is open. */
  config: FareConfig;
}

type FareFormValues = Record<keyof FareRates | 'reason', string>;

function toFormValues({ base, perKm, perMin, minimum }: FareRates): FareFormValues {
  return {
    base: `${base}`,
    perKm: `${perKm}`,
    perMin: `${perMin}`,
    minimum: `${minimum}`,
    reason: '',
  };
}

function toRates(values: FareFormValues): FareRates {
  return {
    base: parseBirr(values.base, MAX_FARE_RATE),
    perKm: parseBirr(values.perKm, MAX_FARE_RATE),
    perMin: parseBirr(values.perMin, MAX_FARE_RATE),
    minimum: parseBirr(values.minimum, MAX_FARE_RATE),
  };
}

export function FareForm({ config }: FareFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: toFormValues(config) });
  const { errors, isDirty, isSubmitting } = form.formState;
  const [baseline, setBaseline] = useState({ rates: config, isOwnSave: false });
  const typedRates = toRates(form.watch());
  const hasInvalidRate = Object.values(typedRates).some(Number.isNaN);

  function resetForm(rates: FareConfig, isOwnSave: boolean): void {
    form.reset(toFormValues(rates));
    setBaseline({ rates, isOwnSave });
  }

  const submitForm = form.handleSubmit(async (values) => {
    try {
      const saved = await saveFareRates({
        ...toRates(values),
        reason: values.reason,
        previous: baseline.rates,
      });
      resetForm(saved, true);
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <Columns>
      <Panel title={t('operator.fares.rates')}>
        <Row wrap align="flex-start">
          {RATE_NAMES.map((name) => (
            <FormField
              key={name}
              control={form.control}
              name={name}
              label={t(`operator.fares.${name}`)}
              rules={createBirrRules(MAX_FARE_RATE)}
              inputMode="numeric"
              containerStyle={styles.rate}
            />
          ))}
        </Row>
        <FormField
          control={form.control}
          name="reason"
          label={t('operator.fares.reason')}
          hint={t('operator.fares.hint')}
          onSubmitEditing={submitForm}
        />
        <FormError control={form.control} />
        {baseline.isOwnSave && !isDirty && (
          <Notice tone="success" message={t('operator.fares.saved')} />
        )}
        {errors.root?.message === 'fares_changed' ? (
          <Button label={t('operator.fares.loadLatest')} onPress={() => resetForm(config, false)} />
        ) : (
          <Button
            label={t('common.save')}
            disabled={!isDirty}
            loading={isSubmitting}
            onPress={submitForm}
          />
        )}
      </Panel>
      <FareExample rates={hasInvalidRate ? config : typedRates} savedRates={config} />
    </Columns>
  );
}

const styles = StyleSheet.create({
  rate: { flexGrow: 1, flexBasis: '40%' },
});
