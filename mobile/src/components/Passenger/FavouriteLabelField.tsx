import { MAX_FAVOURITE_LABEL_LENGTH } from '@adey/core';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';
import { createTextRules } from '../fieldRules';
import { Row } from '../Flex';
import { FormField } from '../FormField';
import { SUGGESTED_LABELS } from './favouriteIcons';

interface FavouriteLabelFieldProps {
  form: UseFormReturn<{ label: string }>;
}

const LABEL_RULES = createTextRules({ maxLength: MAX_FAVOURITE_LABEL_LENGTH });

export function FavouriteLabelField({ form }: FavouriteLabelFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FormField
        control={form.control}
        name="label"
        label={t('passenger.favourites.label')}
        rules={LABEL_RULES}
      />
      <Row gap="sm" wrap>
        {SUGGESTED_LABELS.map(({ key, icon }) => (
          <Chip
            key={key}
            icon={icon}
            label={t(key)}
            onPress={() =>
              form.setValue('label', t(key), { shouldValidate: true, shouldDirty: true })
            }
          />
        ))}
      </Row>
    </>
  );
}
