import { PEOPLE_QUEUES } from '@adey/core';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../../components/Operator/FilterBar';
import { FilterChips } from '../../../components/Operator/FilterChips';
import { SearchField } from '../../../components/Operator/SearchField';
import { TablePage } from '../../../components/Operator/TablePage';
import { usePeople } from '../../../hooks/useOperatorPeople';
import type { OperatorScreenProps } from '../routes';
import { usePersonColumns } from './usePersonColumns';

const PAGE_CONFIGS = {
  Drivers: {
    role: 'driver',
    searchLabel: 'operator.past.search',
    queues: PEOPLE_QUEUES,
    columnNames: ['name', 'status', 'phone', 'plate', 'rating', 'licence'],
  },
  Passengers: {
    role: 'passenger',
    searchLabel: 'operator.people.search',
    queues: ['suspended'],
    columnNames: ['name', 'status', 'phone', 'rating', 'joined'],
  },
} as const;

export function PeopleScreen({
  navigation,
  route,
}: OperatorScreenProps<'Drivers' | 'Passengers'>): ReactElement {
  const { t } = useTranslation();
  const { role, searchLabel, queues, columnNames } = PAGE_CONFIGS[route.name];
  const { q, queue } = route.params ?? {};
  const people = usePeople(role, { q, queue });
  const columnsByName = usePersonColumns();
  const isFiltered = Boolean(q || queue);

  return (
    <TablePage
      title={t(`operator.pages.${route.name}`)}
      header={
        <FilterBar
          searchField={
            <SearchField
              label={t(searchLabel)}
              value={q ?? ''}
              onChange={(text) => navigation.setParams({ q: text || undefined })}
            />
          }
        >
          <FilterChips
            label={t('operator.filter')}
            options={[
              { value: undefined, label: t('operator.all') },
              ...queues.map((value) => ({ value, label: t(`operator.people.queues.${value}`) })),
            ]}
            value={queue}
            onChange={(value) => navigation.setParams({ queue: value })}
          />
        </FilterBar>
      }
      query={people}
      columns={columnNames.map((name) => columnsByName[name])}
      onRowPress={(person) => navigation.navigate('Person', { userId: person.id })}
      emptyIcon={Users}
      emptyTitle={t(isFiltered ? 'operator.noMatches' : 'operator.people.empty')}
      emptyMessage={isFiltered ? t('operator.noMatchesHint') : undefined}
    />
  );
}
