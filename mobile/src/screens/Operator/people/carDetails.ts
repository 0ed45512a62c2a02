import type { Car } from '@adey/core';
import { i18n } from '../../../i18n';

export function getCarDetails(car: Car): { label: string; value: string }[] {
  const description = car.carMake && `${car.carMake} ${car.carModel} · ${car.carColour}`;
  return [
    { label: i18n.t('operator.labels.plate'), value: car.plate },
    { label: i18n.t('operator.labels.car'), value: description },
  ];
}
