import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Flex';
import { IconButton } from '../../../components/IconButton';
import { MapTopBar } from '../../../components/MapTopBar';
import { MenuButton } from '../../../components/MenuButton';
import { SafetyButton } from '../../../components/Safety/SafetyButton';

interface HomeTopBarProps {
  /** Replaces the menu button with a back button. */
  onBack?: () => void;
  /** Adds a button that starts a booking during a trip. */
  onBookAnother?: () => void;
  children?: ReactNode;
}

export function HomeTopBar({ onBack, onBookAnother, children }: HomeTopBarProps): ReactElement {
  const { t } = useTranslation();
  const leftButtons = (
    <Row gap="sm">
      {onBack ? (
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => onBack()} />
      ) : (
        <MenuButton />
      )}
      {onBookAnother && (
        <IconButton
          icon={Plus}
          label={t('passenger.trip.bookAnother')}
          onPress={() => onBookAnother()}
        />
      )}
    </Row>
  );

  return (
    <MapTopBar left={leftButtons} right={<SafetyButton />}>
      {children}
    </MapTopBar>
  );
}
