import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shareText } from '../../device/shareText';
import { revokeShareLink, useShareLink } from '../../hooks/useTripSafety';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { ErrorNotice, Notice } from '../Notice';
import { QueryFallback } from '../States';

interface ShareTripDialogProps {
  tripId: string;
  onClose: () => void;
}

export function ShareTripDialog({ tripId, onClose }: ShareTripDialogProps): ReactElement {
  const { t } = useTranslation();
  const link = useShareLink(tripId);
  const sharing = useMutation({
    mutationFn: (url: string) => shareText(t('safety.share.text', { url })),
  });
  const revocation = useMutation({ mutationFn: () => revokeShareLink(tripId), onSuccess: onClose });

  return (
    <Dialog title={t('safety.share.title')} message={t('safety.share.hint')} onClose={onClose}>
      {link.data ? (
        <>
          <Card>
            <AppText variant="caption" selectable>
              {link.data.url}
            </AppText>
          </Card>
          {sharing.data === 'copied' && (
            <Notice tone="success" icon={Check} message={t('safety.share.copied')} />
          )}
          {sharing.isError && <Notice tone="danger" message={t('safety.share.failed')} />}
          <ErrorNotice error={revocation.error} />
          <Button
            icon={Share2}
            label={t('safety.share.send')}
            onPress={() => sharing.mutate(link.data.url)}
          />
          <Button
            variant="danger"
            label={t('safety.share.stop')}
            loading={revocation.isPending}
            onPress={() => revocation.mutate()}
          />
        </>
      ) : (
        <QueryFallback query={link} />
      )}
    </Dialog>
  );
}
