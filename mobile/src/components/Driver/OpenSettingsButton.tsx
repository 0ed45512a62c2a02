import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CAN_OPEN_APP_SETTINGS, openAppSettings } from '../../device/links';
import { Button } from '../Button';

/** Opens the app's page in the system settings, on platforms that have one. */
export function OpenSettingsButton(): ReactElement | null {
  const { t } = useTranslation();
  if (!CAN_OPEN_APP_SETTINGS) return null;
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('driver.presence.openSettings')}
      onPress={openAppSettings}
    />
  );
}
