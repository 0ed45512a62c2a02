import type { Person } from '@adey/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ReasonDialog } from '../../../components/Operator/ReasonDialog';
import { TablePage } from '../../../components/Operator/TablePage';
import { revokeOperator, usePeople } from '../../../hooks/useOperatorPeople';
import { useCurrentUser } from '../../../store/sessionStore';
import { usePersonColumns } from '../people/usePersonColumns';
import { GrantOperatorDialog } from './GrantOperatorDialog';

export function OperatorsScreen(): ReactElement {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const operators = usePeople('operator');
  const { name, status, contact, phone, joined } = usePersonColumns();
  const [isGranting, setIsGranting] = useState(false);
  const [revokeTarget, setRevokeTarget] = useState<Person | null>(null);

  function renderAccess(operator: Person): ReactElement {
    if (operator.id === currentUser?.id) return <Badge label={t('operator.operators.you')} />;
    return (
      <Button
        size="small"
        variant="danger"
        label={t('operator.operators.revoke')}
        onPress={() => setRevokeTarget(operator)}
      />
    );
  }

  return (
    <>
      <TablePage
        title={t('operator.pages.Operators')}
        actions={
          <Button
            size="small"
            icon={UserPlus}
            label={t('operator.operators.grant')}
            onPress={() => setIsGranting(true)}
          />
        }
        query={operators}
        columns={[
          name,
          status,
          phone,
          contact,
          joined,
          { title: t('operator.operators.access'), flex: 0.8, renderCell: renderAccess },
        ]}
        emptyTitle={t('operator.people.empty')}
      />
      {isGranting && <GrantOperatorDialog onClose={() => setIsGranting(false)} />}
      {revokeTarget && (
        <ReasonDialog
          danger
          title={t('operator.operators.revokeTitle', { name: revokeTarget.name })}
          message={t('operator.operators.revokeHint')}
          confirmLabel={t('operator.operators.revoke')}
          onSubmit={(reason) => revokeOperator(revokeTarget.id, reason)}
          onClose={() => setRevokeTarget(null)}
        />
      )}
    </>
  );
}
