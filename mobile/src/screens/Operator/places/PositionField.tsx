import { isAllowedPlacePosition } from '@adey/core';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { Column } from '../../../components/Flex';
import { DestinationMarker, MapCamera, MapCard } from '../../../components/Map';
import type { PlaceFormValues } from './placeFormValues';

interface PositionFieldProps {
  control: Control<PlaceFormValues>;
}

export function PositionField({ control }: PositionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'position',
    rules: {
      validate: (position, { kind }) => {
        if (!position) return t('places.form.positionRequired');
        return isAllowedPlacePosition(position, kind) || 'outside_service_area';
      },
    },
  });
  // The camera stays still while the marker moves.
  const [initialPoints] = useState(field.value ? [field.value] : []);

  return (
    <Column gap="xs">
      <AppText variant="caption" color="textMuted">
        {t(field.value ? 'places.form.movePosition' : 'places.form.setPosition')}
      </AppText>
      <MapCard large onPress={field.onChange}>
        <MapCamera points={initialPoints} />
        {field.value && <DestinationMarker position={field.value} />}
      </MapCard>
      <FieldError error={fieldState.error?.message} />
    </Column>
  );
}
