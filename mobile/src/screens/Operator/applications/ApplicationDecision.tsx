import type { Application } from '@adey/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { CallButton } from '../../../components/Operator/CallButton';
import { Panel } from '../../../components/Operator/Panel';
import { ReasonDialog } from '../../../components/Operator/ReasonDialog';
import { approveApplication, rejectApplication } from '../../../hooks/useOperatorPeople';
import { ApprovalForm } from './ApprovalForm';

interface ApplicationDecisionProps {
  application: Application;
  onDecided: () => void;
}

export function ApplicationDecision({
  application,
  onDecided,
}: ApplicationDecisionProps): ReactElement {
  const { t } = useTranslation();
  const { userId, name, phone, approval, rejectReason, submittedAt } = application;
  const [firstSubmittedAt] = useState(submittedAt);
  // The submission that the reject dialog was opened for. Null while it is closed.
  const [rejectedSubmittedAt, setRejectedSubmittedAt] = useState<string | null>(null);

  return (
    <Panel title={t('operator.applications.decision')}>
      <ListRow
        variant="plain"
        title={name}
        subtitle={phone}
        trailing={<CallButton name={name} phone={phone} />}
      />
      {approval === 'approved' && (
        <Notice tone="success" message={t('operator.applications.approved')} />
      )}
      {approval === 'rejected' && (
        <Notice message={t('operator.applications.rejected', { reason: rejectReason })} />
      )}
      {approval === 'pending' && (
        <>
          {submittedAt !== firstSubmittedAt && (
            <Notice tone="brand" message={t('refusals.application_changed')} />
          )}
          <ApprovalForm
            // A new submission clears the confirmations given for the previous one.
            key={submittedAt}
            onApprove={() => approveApplication(userId, { submittedAt }).then(onDecided)}
          />
          <Button
            variant="danger"
            label={t('operator.applications.reject')}
            onPress={() => setRejectedSubmittedAt(submittedAt)}
          />
        </>
      )}
      {rejectedSubmittedAt && (
        <ReasonDialog
          danger
          title={t('operator.applications.rejectTitle', { name })}
          message={t('operator.applications.rejectHint')}
          confirmLabel={t('operator.applications.reject')}
          onSubmit={(reason) =>
            rejectApplication(userId, { reason, submittedAt: rejectedSubmittedAt }).then(onDecided)
          }
          onClose={() => setRejectedSubmittedAt(null)}
        />
      )}
    </Panel>
  );
}
