import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Flex';
import { FilterBar } from '../../../components/Operator/FilterBar';
import { formatPersonName } from '../../../components/Operator/personName';
import { SearchField } from '../../../components/Operator/SearchField';
import { TablePage } from '../../../components/Operator/TablePage';
import { usePerson } from '../../../hooks/useOperatorPeople';
import { useAllPastTrips } from '../../../hooks/useOperatorTrips';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatBirr } from '../../../i18n';
import type { OperatorScreenProps } from '../routes';
import { useTripTable } from '../trip/useTripTable';
import { DayFilter } from './DayFilter';

export function PastTripsScreen({
  navigation,
  route,
}: OperatorScreenProps<'PastTrips'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const { q, day, userId } = route.params ?? {};
  const trips = useAllPastTrips({ q, day, userId });
  const { data: person } = usePerson(userId);
  const tripTable = useTripTable(
    {
      title: t('operator.labels.time'),
      flex: 1.3,
      renderCell: (trip) => formatDateTime(trip.createdAt),
    },
    {
      title: t('operator.labels.fare'),
      renderCell: ({ finalFare }) => (finalFare === null ? null : formatBirr(finalFare)),
    },
  );

  return (
    <TablePage
      title={t('operator.pages.PastTrips')}
      header={
        <>
          <FilterBar
            searchField={
              <SearchField
                label={t('operator.past.search')}
                value={q ?? ''}
                onChange={(text) => navigation.setParams({ q: text || undefined })}
              />
            }
          >
            <DayFilter day={day} onChange={(value) => navigation.setParams({ day: value })} />
          </FilterBar>
          {person && (
            <Row>
              <Chip
                icon={X}
                label={t('operator.past.onlyPerson', { name: formatPersonName(person.name) })}
                onPress={() => navigation.setParams({ userId: undefined })}
              />
            </Row>
          )}
        </>
      }
      query={trips}
      emptyIcon={History}
      emptyTitle={t('operator.past.empty')}
      emptyMessage={t('operator.past.emptyHint')}
      {...tripTable}
    />
  );
}
