import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSheet } from '../../store/safetyStore';
import { isSosActive, useSosStore } from '../../store/sosStore';
import { Chip } from '../Chip';

export function SafetyButton(): ReactElement {
  const { t } = useTranslation();
  const hasSos = useSosStore(isSosActive);

  return (
    <Chip
      icon={Shield}
      // Only the icon changes, because the other person in the car can see this screen.
      iconColor={hasSos ? 'danger' : 'info'}
      label={t('safety.title')}
      onPress={() => showSheet({ type: 'safety' })}
    />
  );
}
