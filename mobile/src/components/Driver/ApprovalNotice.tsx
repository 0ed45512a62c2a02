import {
  getLicenceDaysLeft,
  LICENCE_WARNING_DAYS,
  MINUTE_MS,
  type DriverProfile,
} from '@adey/core';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface ApprovalNoticeProps {
  application: DriverProfile;
  onEdit?: () => void;
}

/** What keeps the driver from driving, now or within 30 days. Otherwise renders nothing. */
export function ApprovalNotice({ application, onEdit }: ApprovalNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { approval, licenceExpiry, rejectReason } = application;
  const daysLeft = getLicenceDaysLeft(licenceExpiry, useNow(MINUTE_MS));
  const day = useTimeFormat().formatDay(licenceExpiry, { withYear: true });
  const editButton = onEdit && (
    <Button
      variant="secondary"
      size="small"
      label={t(approval === 'rejected' ? 'driver.application.correct' : 'driver.application.renew')}
      onPress={onEdit}
    />
  );

  if (approval === 'rejected') {
    return (
      <Notice
        tone="danger"
        title={t('driver.application.rejected.title')}
        message={t('driver.application.rejected.message', { reason: rejectReason ?? '' })}
      >
        {editButton}
      </Notice>
    );
  }
  if (daysLeft < 0) {
    return (
      <Notice
        tone="danger"
        title={t('driver.licence.expired')}
        message={t('driver.licence.expiredOn', { day })}
      >
        {editButton}
      </Notice>
    );
  }
  if (approval === 'pending') {
    return (
      <Notice
        icon={Hourglass}
        title={t('driver.application.pending.title')}
        message={t('driver.application.pending.message')}
      />
    );
  }
  if (daysLeft > LICENCE_WARNING_DAYS) return null;

  const title =
    daysLeft === 0
      ? t('driver.licence.expiresToday')
      : t('driver.licence.expiresSoon', { count: daysLeft });
  return (
    <Notice tone="brand" icon={IdCard} title={title} message={t('driver.licence.renewBy', { day })}>
      {editButton}
    </Notice>
  );
}
