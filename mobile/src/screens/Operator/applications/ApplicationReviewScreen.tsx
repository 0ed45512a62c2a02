import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/Notice';
import { Columns } from '../../../components/Operator/Columns';
import { OperatorPage } from '../../../components/Operator/OperatorPage';
import { QueryFallback } from '../../../components/States';
import { usePerson } from '../../../hooks/useOperatorPeople';
import { AuditHistory } from '../audit/AuditHistory';
import type { OperatorScreenProps } from '../routes';
import { ApplicationDecision } from './ApplicationDecision';
import { ApplicationDocuments } from './ApplicationDocuments';

export function ApplicationReviewScreen({
  navigation,
  route,
}: OperatorScreenProps<'ApplicationReview'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const personQuery = usePerson(userId);
  const application = personQuery.data?.application;

  return (
    <OperatorPage title={t('operator.applications.title')} onBack={navigation.goBack}>
      {application === undefined && <QueryFallback query={personQuery} />}
      {application === null && <ErrorNotice error="not_found" />}
      {application && (
        <Columns weights={[7, 4]}>
          <ApplicationDocuments application={application} />
          <>
            <ApplicationDecision
              application={application}
              onDecided={() => navigation.popTo('Applications')}
            />
            <AuditHistory filter={{ userId }} />
          </>
        </Columns>
      )}
    </OperatorPage>
  );
}
