import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../../components/Operator/Columns';
import { OperatorPage } from '../../../components/Operator/OperatorPage';
import { formatPersonName } from '../../../components/Operator/personName';
import { SectionHeading } from '../../../components/Operator/SectionHeading';
import { TablePage } from '../../../components/Operator/TablePage';
import { QueryFallback } from '../../../components/States';
import { usePerson, useReceivedRatings } from '../../../hooks/useOperatorPeople';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { ApplicationDocuments } from '../applications/ApplicationDocuments';
import { AuditHistory } from '../audit/AuditHistory';
import type { OperatorScreenProps } from '../routes';
import { PersonSummary } from './PersonSummary';
import { RatingEntry, RatingStars } from './RatingEntry';

export function PersonScreen({ navigation, route }: OperatorScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const { userId } = route.params;
  const personQuery = usePerson(userId);
  const ratings = useReceivedRatings(userId);
  const person = personQuery.data;

  if (!person) {
    return (
      <OperatorPage title={t('operator.trip.people')} onBack={navigation.goBack}>
        <QueryFallback query={personQuery} />
      </OperatorPage>
    );
  }

  return (
    <TablePage
      title={t(`common.roles.${person.role}`)}
      onBack={navigation.goBack}
      header={
        <>
          <Columns>
            <>
              <PersonSummary person={person} />
              <AuditHistory filter={{ userId }} />
            </>
            {person.application && <ApplicationDocuments application={person.application} />}
          </Columns>
          <SectionHeading title={t('operator.trip.ratings')} />
        </>
      }
      query={ratings}
      columns={[
        {
          title: t('operator.labels.rating'),
          renderCell: (rating) => <RatingStars rating={rating} />,
        },
        { title: t('operator.people.comment'), flex: 3, renderCell: ({ comment }) => comment },
        {
          title: t('operator.people.ratedBy'),
          renderCell: ({ author }) => formatPersonName(author.name),
        },
        {
          title: t('operator.labels.time'),
          renderCell: ({ createdAt }) => formatDateTime(createdAt),
        },
      ]}
      renderCard={(rating) => <RatingEntry rating={rating} />}
      onRowPress={({ tripId }) => navigation.navigate('OperatorTrip', { tripId })}
      emptyIcon={Star}
      emptyTitle={t('operator.people.noRatings')}
    />
  );
}
