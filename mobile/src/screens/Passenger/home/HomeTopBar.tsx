import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { MapTopBar } from '../../../components/MapTopBar';
import { SafetyButton } from '../../../components/Safety/SafetyButton';

interface HomeTopBarProps {
  /** Replaces the menu button with a back button. */
  onBack?: () => void;
  children?: ReactNode;
}

export function HomeTopBar({ onBack, children }: HomeTopBarProps): ReactElement {
  const { t } = useTranslation();
  const backButton = onBack && (
    <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => onBack()} />
  );

  return (
    <MapTopBar left={backButton} right={<SafetyButton />}>
      {children}
    </MapTopBar>
  );
}
