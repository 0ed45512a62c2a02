import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../store/connectionStore';
import { Banner } from './Banner';

export function ConnectionStatusBar(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return isOffline ? (
    <Banner tone="danger" icon={WifiOff} message={t('common.connection.offline')} />
  ) : null;
}
