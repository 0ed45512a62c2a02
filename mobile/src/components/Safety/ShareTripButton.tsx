import type { Trip } from '@adey/core';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../ActionTile';
import { ShareTripDialog } from './ShareTripDialog';

interface ShareTripButtonProps {
  trip: Trip;
}

export function ShareTripButton({ trip }: ShareTripButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ActionTile icon={Share2} label={t('safety.share.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareTripDialog tripId={trip.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}
