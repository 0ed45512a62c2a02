import type { AuditDetails, AuditEntry } from '@adey/core';
import { useTranslation } from 'react-i18next';
import { formatPersonName } from '../../../components/Operator/personName';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatBirr } from '../../../i18n';
import { RATE_NAMES } from '../fares/rateNames';

interface AuditFormat {
  /** The values that an action changed or covered. */
  formatDetails: (details: AuditDetails) => string | undefined;
  formatSubject: (entry: AuditEntry) => string;
}

export function useAuditFormat(): AuditFormat {
  const { t } = useTranslation();
  const { formatDay } = useTimeFormat();

  function formatDetails({
    fare,
    rates,
    days,
    importCounts,
    placeName,
  }: AuditDetails): string | undefined {
    if (fare) return `${formatBirr(fare.before)} → ${formatBirr(fare.after)}`;
    if (days && days.from === days.to) return formatDay(days.to, { withYear: true });
    if (days) return `${formatDay(days.from)} – ${formatDay(days.to, { withYear: true })}`;
    if (importCounts) return t('operator.audit.importCounts', importCounts);
    if (!rates) return placeName;
    return RATE_NAMES.filter((name) => rates.before[name] !== rates.after[name])
      .map((name) => `${t(`operator.fares.${name}`)} ${rates.before[name]} → ${rates.after[name]}`)
      .join(' · ');
  }

  function formatSubject({ subjectUser, travellerName, details }: AuditEntry): string {
    const name = subjectUser?.name ?? travellerName;
    return [name !== null && formatPersonName(name), formatDetails(details)]
      .filter(Boolean)
      .join(' · ');
  }

  return { formatDetails, formatSubject };
}
