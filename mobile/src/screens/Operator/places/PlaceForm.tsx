import {
  MAX_ALT_NAMES_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  PLACE_KINDS,
  type OperatorPlace,
} from '@adey/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/ConfirmDialog';
import { createTextRules } from '../../../components/fieldRules';
import { Column } from '../../../components/Flex';
import { FormError, FormField } from '../../../components/FormField';
import { ErrorNotice } from '../../../components/Notice';
import { Columns } from '../../../components/Operator/Columns';
import { FilterChips } from '../../../components/Operator/FilterChips';
import { useConfirmDiscard } from '../../../components/useConfirmDiscard';
import { useRemovePlace, useSavePlace } from '../../../hooks/useOperatorPlaces';
import { setFormErrors } from '../../../i18n';
import { toPlaceFormValues } from './placeFormValues';
import { PositionField } from './PositionField';

interface PlaceFormProps {
  initialPlace?: OperatorPlace;
  onDone: () => void;
}

const PLACE_NAME_RULES = createTextRules({ minLength: 0, maxLength: MAX_PLACE_NAME_LENGTH });
const ALT_NAMES_RULES = createTextRules({ minLength: 0, maxLength: MAX_ALT_NAMES_LENGTH });

export function PlaceForm({ initialPlace, onDone }: PlaceFormProps): ReactElement {
  const { t } = useTranslation();
  // Saving sends the revision that the form opened with, even after a refetch.
  const [place] = useState(initialPlace);
  const form = useForm({ defaultValues: toPlaceFormValues(place) });
  const saveMutation = useSavePlace(place);
  const removeMutation = useRemovePlace();
  const isDone = saveMutation.isSuccess || removeMutation.isSuccess;

  useConfirmDiscard(form.formState.isDirty && !isDone);
  // In an effect, so that the discard guard is lifted before the screen closes.
  useEffect(() => {
    if (isDone) onDone();
  }, [isDone, onDone]);

  const submitForm = form.handleSubmit(({ position, ...values }) => {
    if (!position) return;
    saveMutation.mutate(
      { ...values, ...position },
      { onError: (error) => setFormErrors(form, error) },
    );
  });

  async function confirmRemoval(listedPlace: OperatorPlace): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('places.form.removeTitle'),
      message: t('places.form.removeMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) removeMutation.mutate(listedPlace);
  }

  return (
    <>
      <Columns weights={[2, 3]}>
        <Column>
          <FormField
            control={form.control}
            name="name"
            label={t('places.name')}
            autoCapitalize="words"
            rules={{
              validate: (name, { nameAm }) =>
                `${name}${nameAm}`.trim() === ''
                  ? t('places.form.nameRequired')
                  : PLACE_NAME_RULES.validate(name),
            }}
          />
          <FormField
            control={form.control}
            name="nameAm"
            label={t('places.nameAm')}
            hint={t('places.form.nameAmHint')}
            rules={{ ...PLACE_NAME_RULES, deps: 'name' }}
          />
          <FormField
            control={form.control}
            name="altNames"
            label={t('places.form.altNames')}
            hint={t('places.form.altNamesHint')}
            rules={ALT_NAMES_RULES}
          />
        </Column>
        <PositionField control={form.control} />
      </Columns>
      <AppText variant="caption" color="textMuted">
        {t('places.kind')}
      </AppText>
      <Controller
        control={form.control}
        name="kind"
        render={({ field }) => (
          <FilterChips
            label={t('places.kind')}
            options={PLACE_KINDS.map((kind) => ({ value: kind, label: t(`map.kinds.${kind}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormError control={form.control} />
      <ErrorNotice error={removeMutation.error} />
      <Columns weights={[2, 1]}>
        <Button label={t('common.save')} loading={saveMutation.isPending} onPress={submitForm} />
        {place && (
          <Button
            variant="danger"
            label={t('places.form.remove')}
            loading={removeMutation.isPending}
            onPress={() => confirmRemoval(place)}
          />
        )}
      </Columns>
    </>
  );
}
