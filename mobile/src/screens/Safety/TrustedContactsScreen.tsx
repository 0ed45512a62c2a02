import { MAX_TRIP_SMS_PER_DAY, MAX_TRUSTED_CONTACTS } from '@adey/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState, QueryFallback } from '../../components/States';
import { usePublicConfig } from '../../hooks/usePublicConfig';
import { useTrustedContacts } from '../../hooks/useTrustedContacts';
import { AddContactDialog } from './AddContactDialog';
import { ContactCard } from './ContactCard';

export function TrustedContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTrustedContacts();
  const isSmsDisabled = usePublicConfig()?.smsEnabled === false;
  const [isAdding, setIsAdding] = useState(false);
  const contacts = query.data ?? [];
  const hint = t('safety.contacts.hint', { limit: MAX_TRUSTED_CONTACTS });

  return (
    <Screen
      title={t('safety.contacts.title')}
      onBack={navigation.goBack}
      footer={
        contacts.length < MAX_TRUSTED_CONTACTS && (
          <Button icon={Plus} label={t('safety.contacts.add')} onPress={() => setIsAdding(true)} />
        )
      }
    >
      {isSmsDisabled && <Notice tone="brand" message={t('safety.contacts.smsDisabled')} />}
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <EmptyState icon={Users} title={t('safety.contacts.empty')} message={hint} />
      )}
      {contacts.length > 0 && (
        <>
          <AppText color="textMuted">{hint}</AppText>
          {contacts.map((contact) => (
            <ContactCard key={contact.id} contact={contact} />
          ))}
          <AppText variant="caption" color="textMuted">
            {t('safety.contacts.nightHint', { limit: MAX_TRIP_SMS_PER_DAY })}
          </AppText>
        </>
      )}
      {isAdding && <AddContactDialog onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
