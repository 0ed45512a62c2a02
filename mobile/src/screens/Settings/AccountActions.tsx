import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/ConfirmDialog';
import { ErrorNotice } from '../../components/Notice';
import { useCurrentTrip } from '../../hooks/useTrips';
import { deleteAccount, signOut } from '../../store/sessionStore';

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const hasOpenTrip = useCurrentTrip() !== null;
  const signOutMutation = useMutation({ mutationFn: signOut });
  const deleteMutation = useMutation({ mutationFn: deleteAccount });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.title'),
      message: t(hasOpenTrip ? 'settings.signOut.tripMessage' : 'settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      destructive: hasOpenTrip,
    });
    if (isConfirmed) signOutMutation.mutate();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.deleteAccount.title'),
      message: t('settings.deleteAccount.message'),
      confirmLabel: t('settings.deleteAccount.confirm'),
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <>
      <ErrorNotice error={signOutMutation.error ?? deleteMutation.error} />
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('settings.signOut.action')}
        loading={signOutMutation.isPending}
        onPress={confirmSignOut}
      />
      <Button
        variant="danger"
        icon={Trash}
        label={t('settings.deleteAccount.action')}
        loading={deleteMutation.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
