import type { Trip } from '@adey/core';
import Headset from 'lucide-react-native/icons/headset';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSosActions } from '../../hooks/useSos';
import { useIsOffline } from '../../store/connectionStore';
import { useSosStore } from '../../store/sosStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { SosButton } from './SosButton';

interface SosPanelProps {
  trip: Trip | null;
}

export function SosPanel({ trip }: SosPanelProps): ReactElement {
  const { t } = useTranslation();
  const { queuedSos, openSos } = useSosStore();
  const { raiseSos, composeSosSms } = useSosActions(trip);
  const isOffline = useIsOffline();
  const smsButton = (
    <Button
      variant="secondary"
      size="small"
      icon={MessageSquare}
      label={t('safety.sos.sendSms')}
      onPress={composeSosSms}
    />
  );

  if (queuedSos) {
    return (
      <Notice
        tone="danger"
        icon={isOffline ? WifiOff : Siren}
        title={t(isOffline ? 'safety.sos.queued' : 'safety.sos.sending')}
        message={t('safety.sos.queuedHint')}
      >
        {smsButton}
      </Notice>
    );
  }

  if (openSos?.status === 'open') {
    const count = openSos.notifiedContactCount;
    return (
      <Notice
        tone="danger"
        icon={Siren}
        title={t('safety.sos.sent')}
        message={count > 0 ? t('safety.sos.sentToContacts', { count }) : t('safety.sos.sentToDesk')}
      >
        {count === 0 && smsButton}
      </Notice>
    );
  }

  return (
    <>
      {openSos?.status === 'taken' && (
        <Notice
          tone="success"
          icon={Headset}
          title={t('safety.sos.taken', { name: openSos.operatorName })}
          message={t('safety.sos.takenHint')}
        />
      )}
      <SosButton onActivate={raiseSos} />
      <AppText variant="caption" color="textMuted" align="center">
        {t('safety.sos.hint')}
      </AppText>
    </>
  );
}
