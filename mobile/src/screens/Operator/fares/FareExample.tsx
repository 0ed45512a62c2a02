import { calculateFare, type FareRates } from '@adey/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { SectionHeading } from '../../../components/Operator/SectionHeading';
import { FareBreakdown } from '../../../components/Trip';
import { formatBirr, formatKm, formatMinutes } from '../../../i18n';

interface FareExampleProps {
  rates: FareRates;
  savedRates: FareRates;
}

/** A typical trip, and one short enough to show the minimum fare. */
const EXAMPLE_TRIPS = [
  { actualKm: 6, actualMin: 14 },
  { actualKm: 1, actualMin: 4 },
];

export function FareExample({ rates, savedRates }: FareExampleProps): ReactElement[] {
  const { t } = useTranslation();

  return EXAMPLE_TRIPS.map(({ actualKm, actualMin }) => {
    const finalFare = calculateFare(rates, actualKm, actualMin);
    const savedFare = calculateFare(savedRates, actualKm, actualMin);
    return (
      <Fragment key={actualKm}>
        <SectionHeading
          title={t('operator.fares.example', {
            km: formatKm(actualKm),
            minutes: formatMinutes(actualMin),
          })}
        />
        <FareBreakdown showTotal trip={{ fareRates: rates, actualKm, actualMin, finalFare }} />
        {savedFare !== finalFare && (
          <AppText variant="caption" color="textMuted" align="right">
            {t('operator.fares.exampleNow', { fare: formatBirr(savedFare) })}
          </AppText>
        )}
      </Fragment>
    );
  });
}
