import {
  DRIVER_CANCEL_REASONS,
  type IsoTimestamp,
  type OfferRecord,
  type OperatorTripDetail,
  type TransitionRecord,
} from '@adey/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatKm, i18n } from '../../i18n';
import { AppText } from '../AppText';
import { Column, Row } from '../Flex';
import { TripStatusBadge } from '../Trip/TripStatusBadge';
import { formatPersonName } from './personName';

interface TripTimelineProps {
  trip: Pick<OperatorTripDetail, 'transitions' | 'offers'>;
}

interface TimelineEvent {
  key: string;
  at: IsoTimestamp;
  heading: ReactElement;
  details: (string | null)[];
}

const REASON_CODES = [
  ...DRIVER_CANCEL_REASONS,
  'account_deleted',
  'application_changed',
  'blocked',
  'licence_expired',
  'role_changed',
  'suspended',
] as const;

/** Translates the reason code of a driver or of the system. Typed reasons are shown as they are. */
export function formatReason(reason: string): string {
  const reasonCode = REASON_CODES.find((code) => code === reason);
  return reasonCode ? i18n.t(`operator.trip.reasons.${reasonCode}`) : reason;
}

function toTransitionEvent(transition: TransitionRecord): TimelineEvent {
  const { version, status, at, actor, actorName, reason } = transition;
  return {
    key: String(version),
    at,
    heading: <TripStatusBadge status={status} />,
    details: [
      actor === 'system' ? i18n.t('operator.trip.system') : i18n.t(`common.roles.${actor}`),
      actorName,
      reason && formatReason(reason),
    ],
  };
}

function toOfferEvent({ id, driver, sentAt, response, pickupKm }: OfferRecord): TimelineEvent {
  const title = i18n.t('operator.trip.offerTo', { name: formatPersonName(driver.name) });
  return {
    key: id,
    at: sentAt,
    heading: <AppText variant="label">{title}</AppText>,
    details: [formatKm(pickupKm), i18n.t(`operator.trip.responses.${response}`)],
  };
}

/** Every transition and offer of a trip, in time order. */
export function TripTimeline({ trip }: TripTimelineProps): ReactElement {
  const { formatClock } = useTimeFormat();
  const events = [...trip.transitions.map(toTransitionEvent), ...trip.offers.map(toOfferEvent)];
  events.sort((first, second) => first.at.localeCompare(second.at));

  return (
    <Column role="list">
      {events.map(({ key, at, heading, details }) => (
        <Row key={key} role="listitem">
          <AppText variant="caption" color="textMuted" style={styles.time}>
            {formatClock(at)}
          </AppText>
          <View style={styles.event}>
            {heading}
            <AppText variant="caption" color="textMuted" style={styles.details}>
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </View>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 42 },
  event: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  details: { flexShrink: 1 },
});
