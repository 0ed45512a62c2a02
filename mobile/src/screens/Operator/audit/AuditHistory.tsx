import type { AuditFilter } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Flex';
import { Panel } from '../../../components/Operator/Panel';
import { formatPersonName } from '../../../components/Operator/personName';
import { useAuditEntries } from '../../../hooks/useAuditEntries';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useAuditFormat } from './useAuditFormat';

interface AuditHistoryProps {
  filter: AuditFilter;
}

/** The latest audit entries about one trip or one user. Renders nothing when there are none. */
export function AuditHistory({ filter }: AuditHistoryProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const { formatDetails } = useAuditFormat();
  const { items: entries } = useAuditEntries(filter);
  if (entries.length === 0) return null;

  return (
    <Panel title={t('operator.audit.history')}>
      {entries.map(({ id, action, details, reason, operator, at }) => (
        <Column key={id} gap="xxs">
          <AppText variant="label">
            {[t(`operator.audit.actions.${action}`), formatDetails(details)]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          {reason ? <AppText variant="caption">{reason}</AppText> : null}
          <AppText variant="small" color="textMuted">
            {`${formatPersonName(operator.name)} · ${formatDateTime(at)}`}
          </AppText>
        </Column>
      ))}
    </Panel>
  );
}
