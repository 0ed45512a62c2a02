import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenSettingsButton } from '../../../components/Driver/OpenSettingsButton';
import { Notice } from '../../../components/Notice';
import { useAreNotificationsBlocked } from '../../../hooks/useAreNotificationsBlocked';

/** Warns that offers are silent in the background. Renders nothing while notifications work. */
export function NotificationsNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (!useAreNotificationsBlocked()) return null;
  return (
    <Notice
      tone="brand"
      title={t('driver.presence.notificationsBlocked.title')}
      message={t('driver.presence.notificationsBlocked.message')}
    >
      <OpenSettingsButton />
    </Notice>
  );
}
