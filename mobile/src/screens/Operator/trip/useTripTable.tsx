import type { OperatorTrip } from '@adey/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Flex';
import { CellContent } from '../../../components/Operator/CellContent';
import { formatPersonName } from '../../../components/Operator/personName';
import type { TableColumn, TableLayout } from '../../../components/Operator/tableColumns';
import { TripStatusBadge } from '../../../components/Trip';
import { useStopFormat } from '../../../hooks/useStopFormat';
import { i18n } from '../../../i18n';
import { useOperatorNavigation } from '../routes';

type TripColumn = TableColumn<OperatorTrip>;

/** The person in the car, who is the rider when someone else booked. */
export function getTravellerName(trip: OperatorTrip): string {
  return formatPersonName(trip.rider?.name ?? trip.bookerName);
}

function describeDriver({ driver, status, offerCount }: OperatorTrip): string | null {
  if (driver) return formatPersonName(driver.name);
  if (status !== 'searching') return null;
  return offerCount > 0
    ? i18n.t('operator.live.offerCount', { count: offerCount })
    : i18n.t('operator.live.noOffers');
}

/** The table of Live trips and of Past trips, which differ in their time and fare columns. */
export function useTripTable(
  timeColumn: TripColumn,
  fareColumn: TripColumn,
): TableLayout<OperatorTrip> {
  const { t } = useTranslation();
  const navigation = useOperatorNavigation();
  const { formatPlaceName, formatRoute } = useStopFormat();

  return {
    columns: [
      {
        title: t('operator.labels.status'),
        renderCell: (trip) => <TripStatusBadge status={trip.status} />,
      },
      timeColumn,
      { title: t('common.roles.passenger'), flex: 1.2, renderCell: getTravellerName },
      { title: t('common.roles.driver'), flex: 1.2, renderCell: describeDriver },
      {
        title: t('operator.labels.from'),
        flex: 1.2,
        renderCell: (trip) => formatPlaceName(trip.pickup),
      },
      {
        title: t('operator.labels.to'),
        flex: 1.2,
        renderCell: (trip) => formatPlaceName(trip.destination),
      },
      { flex: 0.7, ...fareColumn },
    ],
    renderCard: (trip) => (
      <>
        <Row wrap gap="sm" justify="space-between">
          <TripStatusBadge status={trip.status} />
          <CellContent value={timeColumn.renderCell(trip)} />
        </Row>
        <Row>
          <Column flex={1} gap="xxs">
            <AppText variant="strong">{formatRoute(trip)}</AppText>
            <AppText variant="caption" color="textMuted">
              {[getTravellerName(trip), describeDriver(trip)].filter(Boolean).join(' · ')}
            </AppText>
          </Column>
          <CellContent isHeading value={fareColumn.renderCell(trip)} />
        </Row>
      </>
    ),
    onRowPress: (trip) => navigation.navigate('OperatorTrip', { tripId: trip.id }),
  };
}
