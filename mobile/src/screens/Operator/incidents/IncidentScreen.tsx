import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Flex';
import { ErrorNotice } from '../../../components/Notice';
import { Columns } from '../../../components/Operator/Columns';
import { OperatorPage } from '../../../components/Operator/OperatorPage';
import { Panel } from '../../../components/Operator/Panel';
import { IncidentAge } from '../../../components/Safety/IncidentAge';
import { formatIncidentTitle } from '../../../components/Safety/incidentFormat';
import { QueryFallback } from '../../../components/States';
import { takeIncident, useIncident } from '../../../hooks/useIncidents';
import type { OperatorScreenProps } from '../routes';
import { CloseIncidentDialog } from './CloseIncidentDialog';
import { IncidentLocation } from './IncidentLocation';
import { IncidentNoteForm } from './IncidentNoteForm';
import { IncidentPeople } from './IncidentPeople';
import { IncidentStatusBadge } from './IncidentStatusBadge';
import { IncidentTimeline } from './IncidentTimeline';

export function IncidentScreen({
  navigation,
  route,
}: OperatorScreenProps<'Incident'>): ReactElement {
  const { t } = useTranslation();
  const query = useIncident(route.params.incidentId);
  const taking = useMutation({ mutationFn: takeIncident });
  const [isClosing, setIsClosing] = useState(false);
  const incident = query.data;
  const goBack = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('Incidents');

  if (!incident) {
    return (
      <OperatorPage title={t('incidents.title')} onBack={goBack}>
        <QueryFallback query={query} />
      </OperatorPage>
    );
  }

  const { id, status, urgent } = incident;
  const actionsByStatus = {
    open: (
      <Button
        variant={urgent ? 'dangerFilled' : 'primary'}
        size="small"
        label={t('incidents.take')}
        loading={taking.isPending}
        onPress={() => taking.mutate(id)}
      />
    ),
    taken: <Button size="small" label={t('incidents.close')} onPress={() => setIsClosing(true)} />,
    closed: null,
  };

  return (
    <OperatorPage
      title={formatIncidentTitle(incident)}
      onBack={goBack}
      actions={actionsByStatus[status]}
    >
      <ErrorNotice error={taking.error} />
      <Row wrap>
        <IncidentStatusBadge incident={incident} />
        <IncidentAge time={incident.createdAt} />
      </Row>
      <Columns>
        <Column>
          {incident.text ? (
            <Panel title={t('incidents.statement')}>
              <AppText selectable>{incident.text}</AppText>
            </Panel>
          ) : null}
          <IncidentPeople incident={incident} />
          <IncidentLocation incident={incident} />
        </Column>
        <Panel title={t('incidents.timeline.title')}>
          <IncidentTimeline entries={incident.timeline} />
          {status !== 'closed' && <IncidentNoteForm key={id} incidentId={id} />}
        </Panel>
      </Columns>
      {isClosing && <CloseIncidentDialog incidentId={id} onClose={() => setIsClosing(false)} />}
    </OperatorPage>
  );
}
