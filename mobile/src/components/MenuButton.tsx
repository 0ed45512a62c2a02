import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawer } from '../hooks/useDrawer';
import { IconButton } from './IconButton';

export function MenuButton(): ReactElement {
  const { t } = useTranslation();
  const { openDrawer } = useDrawer();
  return <IconButton icon={Menu} label={t('common.menu')} onPress={openDrawer} />;
}
