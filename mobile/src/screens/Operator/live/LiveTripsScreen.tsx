import { OPEN_TRIP_GROUPS } from '@adey/core';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FilterBar } from '../../../components/Operator/FilterBar';
import { FilterChips } from '../../../components/Operator/FilterChips';
import { SearchField } from '../../../components/Operator/SearchField';
import { TablePage } from '../../../components/Operator/TablePage';
import { useAllOpenTrips } from '../../../hooks/useOperatorTrips';
import { formatBirr } from '../../../i18n';
import type { OperatorScreenProps } from '../routes';
import { useTripTable } from '../trip/useTripTable';
import { LiveOverview } from './LiveOverview';
import { StatusDuration } from './StatusDuration';

export function LiveTripsScreen({
  navigation,
  route,
}: OperatorScreenProps<'LiveTrips'>): ReactElement {
  const { t } = useTranslation();
  const { q, group } = route.params ?? {};
  const trips = useAllOpenTrips({ q, group });
  const tripTable = useTripTable(
    { title: t('operator.labels.duration'), renderCell: (trip) => <StatusDuration trip={trip} /> },
    { title: t('operator.labels.estimate'), renderCell: (trip) => formatBirr(trip.estFare) },
  );
  const isFiltered = Boolean(q || group);

  return (
    <TablePage
      title={t('operator.pages.LiveTrips')}
      actions={
        <Button
          size="small"
          icon={PhoneIncoming}
          label={t('operator.booking.title')}
          onPress={() => navigation.navigate('CallerBooking')}
        />
      }
      header={
        <>
          <LiveOverview />
          <FilterBar
            searchField={
              <SearchField
                label={t('operator.past.search')}
                value={q ?? ''}
                onChange={(text) => navigation.setParams({ q: text || undefined })}
              />
            }
          >
            <FilterChips
              label={t('operator.filter')}
              options={[
                { value: undefined, label: t('operator.all') },
                ...OPEN_TRIP_GROUPS.map((value) => ({
                  value,
                  label: t(`operator.live.groups.${value}`),
                })),
              ]}
              value={group}
              onChange={(value) => navigation.setParams({ group: value })}
            />
          </FilterBar>
        </>
      }
      query={trips}
      emptyIcon={Radio}
      emptyTitle={t(isFiltered ? 'operator.noMatches' : 'operator.live.empty')}
      emptyMessage={t(isFiltered ? 'operator.noMatchesHint' : 'operator.live.emptyHint')}
      {...tripTable}
    />
  );
}
