import type { User } from '@adey/core';
import Ban from 'lucide-react-native/icons/ban';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeSuspension } from '../../hooks/useOperatorPeople';
import { Button } from '../Button';
import { ReasonDialog } from './ReasonDialog';

interface SuspensionButtonProps {
  person: Pick<User, 'id' | 'name' | 'status'>;
}

export function SuspensionButton({ person }: SuspensionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const isActive = person.status === 'active';
  const availableAction = isActive ? 'suspend' : 'reinstate';
  // Fixed when the dialog opens, so that another operator's suspension cannot invert it.
  const [dialogAction, setDialogAction] = useState<typeof availableAction | null>(null);
  if (person.status === 'deleted') return null;

  return (
    <>
      <Button
        size="small"
        variant={isActive ? 'danger' : 'secondary'}
        icon={isActive ? Ban : UserCheck}
        label={t(`operator.people.${availableAction}`)}
        onPress={() => setDialogAction(availableAction)}
      />
      {dialogAction && (
        <ReasonDialog
          title={t(`operator.people.${dialogAction}Title`, { name: person.name })}
          message={t(`operator.people.${dialogAction}Hint`)}
          confirmLabel={t(`operator.people.${dialogAction}`)}
          danger={dialogAction === 'suspend'}
          onSubmit={(reason) => changeSuspension(person.id, dialogAction, reason)}
          onClose={() => setDialogAction(null)}
        />
      )}
    </>
  );
}
