import { AUDIT_CATEGORIES, type AuditEntry } from '@adey/core';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/Operator/FilterChips';
import { formatPersonName } from '../../../components/Operator/personName';
import { TablePage } from '../../../components/Operator/TablePage';
import { useAuditEntries } from '../../../hooks/useAuditEntries';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { OperatorScreenProps } from '../routes';
import { useAuditFormat } from './useAuditFormat';

export function AuditLogScreen({
  navigation,
  route,
}: OperatorScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const { formatSubject } = useAuditFormat();
  const category = route.params?.category;
  const entries = useAuditEntries({ category });

  function openSubject({ tripId, subjectUser, details }: AuditEntry): void {
    if (tripId) navigation.navigate('OperatorTrip', { tripId });
    else if (subjectUser) navigation.navigate('Person', { userId: subjectUser.id });
    else if (details.days) navigation.navigate('Reports', details.days);
    else if (details.rates) navigation.navigate('FareSettings');
    else navigation.navigate('Places', { q: details.placeName });
  }

  return (
    <TablePage
      title={t('operator.pages.AuditLog')}
      header={
        <FilterChips
          label={t('operator.filter')}
          options={[
            { value: undefined, label: t('operator.all') },
            ...AUDIT_CATEGORIES.map((value) => ({
              value,
              label: t(`operator.audit.categories.${value}`),
            })),
          ]}
          value={category}
          onChange={(value) => navigation.setParams({ category: value })}
        />
      }
      query={entries}
      columns={[
        {
          title: t('operator.audit.action'),
          flex: 1.3,
          renderCell: ({ action }) => t(`operator.audit.actions.${action}`),
        },
        { title: t('operator.audit.subject'), flex: 1.7, renderCell: formatSubject },
        { title: t('operator.reason'), flex: 1.7, renderCell: ({ reason }) => reason },
        {
          title: t('common.roles.operator'),
          renderCell: ({ operator }) => formatPersonName(operator.name),
        },
        { title: t('operator.labels.time'), flex: 1.1, renderCell: ({ at }) => formatDateTime(at) },
      ]}
      onRowPress={openSubject}
      emptyIcon={ScrollText}
      emptyTitle={t('operator.audit.empty')}
      emptyMessage={t('operator.audit.emptyHint')}
    />
  );
}
