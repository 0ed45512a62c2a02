import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useTripNotice } from '../../../hooks/useTrips';
import { dismissTripNotice } from '../../../store/tripStore';

/** Tells the driver that a trip was taken from her. */
export function TripNoticeDialog(): ReactElement | null {
  const { t } = useTranslation();
  const notice = useTripNotice();
  if (!notice) return null;

  return (
    <Dialog
      title={t(`driver.notices.${notice.kind}.title`)}
      message={t(`driver.notices.${notice.kind}.message`)}
      onClose={dismissTripNotice}
    >
      <Button label={t('common.ok')} onPress={dismissTripNotice} />
    </Dialog>
  );
}
