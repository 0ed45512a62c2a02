import { getAddisDay, type Person } from '@adey/core';
import { useTranslation } from 'react-i18next';
import type { TableColumn } from '../../../components/Operator/tableColumns';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { LicenceExpiry, PersonRating, PersonStatus } from './PersonFields';

type PersonColumnName =
  'name' | 'status' | 'phone' | 'contact' | 'plate' | 'rating' | 'licence' | 'joined';

export function usePersonColumns(): Record<PersonColumnName, TableColumn<Person>> {
  const { t } = useTranslation();
  const { formatDay } = useTimeFormat();

  return {
    name: { title: t('operator.labels.name'), flex: 1.3, renderCell: ({ name }) => name },
    status: {
      title: t('operator.labels.status'),
      flex: 0.8,
      renderCell: (person) => <PersonStatus person={person} />,
    },
    phone: { title: t('operator.labels.phone'), renderCell: ({ phone }) => phone },
    contact: {
      title: t('operator.labels.contact'),
      flex: 1.4,
      renderCell: ({ authSubject }) => authSubject,
    },
    plate: { title: t('operator.labels.plate'), flex: 0.9, renderCell: ({ plate }) => plate },
    rating: {
      title: t('operator.labels.rating'),
      flex: 1.3,
      renderCell: (person) => <PersonRating person={person} />,
    },
    licence: {
      title: t('operator.labels.licenceExpiry'),
      flex: 1.5,
      renderCell: ({ licenceExpiry }) => licenceExpiry && <LicenceExpiry day={licenceExpiry} />,
    },
    joined: {
      title: t('operator.labels.joined'),
      renderCell: ({ createdAt }) =>
        formatDay(getAddisDay(new Date(createdAt)), { withYear: true }),
    },
  };
}
