import type { OperatorIncident } from '@adey/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FilterChips } from '../../../components/Operator/FilterChips';
import type { TableColumn } from '../../../components/Operator/tableColumns';
import { TablePage } from '../../../components/Operator/TablePage';
import { IncidentAge } from '../../../components/Safety/IncidentAge';
import {
  formatIncidentPlace,
  formatIncidentTitle,
  formatMainPerson,
} from '../../../components/Safety/incidentFormat';
import { useIncidentList, type IncidentScope } from '../../../hooks/useIncidents';
import type { OperatorScreenProps } from '../routes';
import { IncidentStatusBadge } from './IncidentStatusBadge';

const SCOPES: IncidentScope[] = ['open', 'closed'];

export function IncidentsScreen({ navigation }: OperatorScreenProps<'Incidents'>): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<IncidentScope>('open');
  const query = useIncidentList(scope);

  const columns: TableColumn<OperatorIncident>[] = [
    {
      title: t('incidents.columns.incident'),
      flex: 1.4,
      renderCell: (incident) => (
        <AppText variant="strong" color={incident.urgent ? 'dangerText' : 'text'}>
          {formatIncidentTitle(incident)}
        </AppText>
      ),
    },
    {
      title: t('incidents.columns.status'),
      renderCell: (incident) => <IncidentStatusBadge incident={incident} />,
    },
    {
      title: t('incidents.columns.opened'),
      renderCell: ({ createdAt }) => <IncidentAge time={createdAt} />,
    },
    { title: t('incidents.columns.person'), renderCell: formatMainPerson },
    {
      title: t('incidents.columns.place'),
      flex: 1.4,
      renderCell: (incident) => formatIncidentPlace(incident) || '–',
    },
  ];

  return (
    <TablePage
      title={t('incidents.title')}
      header={
        <FilterChips
          label={t('incidents.columns.status')}
          options={SCOPES.map((value) => ({ value, label: t(`incidents.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      }
      query={query}
      columns={columns}
      emptyIcon={ShieldCheck}
      emptyTitle={t(`incidents.empty.${scope}`)}
      emptyMessage={t('incidents.emptyHint')}
      onRowPress={({ id }) => navigation.navigate('Incident', { incidentId: id })}
    />
  );
}
