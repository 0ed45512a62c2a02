import {
  getLicenceDaysLeft,
  LICENCE_WARNING_DAYS,
  LOW_RATING_THRESHOLD,
  MINUTE_MS,
  type IsoDay,
  type Person,
} from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Flex';
import { RatingLabel } from '../../../components/RatingLabel';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatInteger } from '../../../i18n';

interface PersonFieldProps {
  person: Person;
}

interface LicenceExpiryProps {
  day: IsoDay;
  /** For comparing with a licence, which may be dated in either calendar. */
  inBothCalendars?: boolean;
}

const STATUS_TONES = {
  active: 'success',
  approved: 'success',
  pending: 'brand',
  rejected: 'neutral',
  notApplied: 'neutral',
  suspended: 'danger',
  deleted: 'neutral',
} as const;

/** The account's status, or for an active driver the status of her application. */
export function PersonStatus({ person }: PersonFieldProps): ReactElement {
  const { t } = useTranslation();
  const isActiveDriver = person.role === 'driver' && person.status === 'active';
  const status = isActiveDriver ? (person.approval ?? 'notApplied') : person.status;
  return <Badge tone={STATUS_TONES[status]} label={t(`operator.people.statuses.${status}`)} />;
}

export function PersonRating({ person }: PersonFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row wrap gap="xs">
      <RatingLabel rating={person.ratingAvg} color="text" />
      {person.ratingCount > 0 && (
        <AppText
          variant="caption"
          color="textMuted"
        >{`(${formatInteger(person.ratingCount)})`}</AppText>
      )}
      {person.flagged && (
        <Badge
          tone="danger"
          label={t('operator.people.flagged', { threshold: LOW_RATING_THRESHOLD })}
        />
      )}
    </Row>
  );
}

export function LicenceExpiry({ day, inBothCalendars }: LicenceExpiryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useTimeFormat();
  const daysLeft = getLicenceDaysLeft(day, useNow(MINUTE_MS));
  const date = inBothCalendars
    ? t('time.bothCalendars', {
        gregorian: formatDay(day, { withYear: true, calendar: 'gregorian' }),
        ethiopian: formatDay(day, { withYear: true, calendar: 'ethiopian' }),
      })
    : formatDay(day, { withYear: true });

  return (
    <Row wrap gap="xs">
      <AppText variant="caption">{date}</AppText>
      {daysLeft < 0 && <Badge tone="danger" label={t('operator.people.expired')} />}
      {daysLeft >= 0 && daysLeft <= LICENCE_WARNING_DAYS && (
        <Badge tone="brand" label={t('operator.people.daysLeft', { count: daysLeft })} />
      )}
    </Row>
  );
}
