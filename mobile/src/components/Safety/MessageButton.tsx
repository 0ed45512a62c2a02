import type { Trip } from '@adey/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadMessageCount } from '../../hooks/useTripMessages';
import { showSheet } from '../../store/safetyStore';
import { ActionTile } from '../ActionTile';

interface MessageButtonProps {
  trip: Trip;
}

export function MessageButton({ trip }: MessageButtonProps): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount(trip);

  return (
    <ActionTile
      icon={MessageCircle}
      label={t('safety.messages.open')}
      badgeCount={unreadCount}
      accessibilityHint={unreadCount > 0 ? t('safety.messages.unread') : undefined}
      onPress={() => showSheet({ type: 'messages', tripId: trip.id })}
    />
  );
}
