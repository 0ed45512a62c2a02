import type { OperatorIncident } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';

interface IncidentStatusBadgeProps {
  incident: OperatorIncident;
}

export function IncidentStatusBadge({ incident }: IncidentStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { status, urgent, operatorName, outcome } = incident;

  if (status === 'open')
    return <Badge tone={urgent ? 'danger' : 'brand'} label={t('incidents.untaken')} />;
  if (status === 'taken')
    return <Badge tone="success" label={t('incidents.takenBy', { name: operatorName })} />;
  return (
    <Badge
      label={t(outcome ? `incidents.outcomes.${outcome}` : 'incidents.timeline.signal_restored')}
    />
  );
}
