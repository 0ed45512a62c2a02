import type { TrustedContact } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import Moon from 'lucide-react-native/icons/moon';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { confirmAction } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { Toggle } from '../../components/Toggle';
import { removeContact, setNightSharing } from '../../hooks/useTrustedContacts';
import { LANGUAGE_NAMES } from '../../i18n';
import { spacing } from '../../theme';

interface ContactCardProps {
  contact: TrustedContact;
}

export function ContactCard({ contact }: ContactCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, phone, language, sharesNightTrips } = contact;
  const removal = useMutation({ mutationFn: () => removeContact(id) });
  const nightSharing = useMutation({ mutationFn: (value: boolean) => setNightSharing(id, value) });

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('safety.contacts.remove', { name }),
      message: t('safety.contacts.removeHint'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) removal.mutate();
  };

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <ListRow
        variant="plain"
        title={name}
        subtitle={`${phone} · ${LANGUAGE_NAMES[language]}`}
        trailing={
          <IconButton
            variant="plain"
            color="textMuted"
            icon={Trash}
            label={t('safety.contacts.remove', { name })}
            disabled={removal.isPending}
            onPress={confirmRemoval}
          />
        }
      />
      <Divider />
      <ListRow
        variant="plain"
        icon={Moon}
        title={t('safety.contacts.night')}
        trailing={
          <Toggle
            label={t('safety.contacts.night')}
            value={sharesNightTrips}
            loading={nightSharing.isPending}
            onChange={nightSharing.mutate}
          />
        }
      />
      <ErrorNotice error={removal.error ?? nightSharing.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.xs },
});
