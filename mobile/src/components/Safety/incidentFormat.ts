import { getStopAddress, type IncidentPerson, type OperatorIncident } from '@adey/core';
import { getLanguage, i18n } from '../../i18n';
import { formatPersonName } from '../Operator/personName';

/** The first person to call: the reporter, or the driver when the server opened the incident. */
export function getMainPerson({
  people,
  reporterId,
}: OperatorIncident): IncidentPerson | undefined {
  return people.find(({ userId, role }) =>
    reporterId ? userId === reporterId : role === 'driver',
  );
}

export function formatMainPerson(incident: OperatorIncident): string {
  return formatPersonName(getMainPerson(incident)?.name ?? '');
}

export function formatIncidentPlace({ position }: OperatorIncident): string {
  return position ? getStopAddress(position, getLanguage()) : '';
}

export function formatIncidentTitle(incident: OperatorIncident): string {
  const { kind, urgent, category } = incident;
  const party = getMainPerson(incident)?.role === 'driver' ? 'driver' : 'passenger';
  if (kind === 'sos') return i18n.t(`incidents.sosFrom.${party}`);
  if (urgent) return i18n.t(`incidents.notAllRight.${party}`);
  if (category)
    return i18n.t('incidents.reportOf', {
      category: i18n.t(`safety.report.categories.${category}`),
    });
  return i18n.t(`incidents.kinds.${kind}`);
}

export function formatIncidentSummary(incident: OperatorIncident): string {
  return [formatMainPerson(incident), formatIncidentPlace(incident)].filter(Boolean).join(' · ');
}
