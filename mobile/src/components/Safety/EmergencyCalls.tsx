import { DEFAULT_EMERGENCY_NUMBERS } from '@adey/core';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Headset from 'lucide-react-native/icons/headset';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callPhone } from '../../device/links';
import { usePublicConfig } from '../../hooks/usePublicConfig';
import { ActionTile } from '../ActionTile';
import { Row } from '../Flex';

export function EmergencyCalls(): ReactElement {
  const { t } = useTranslation();
  const { police, ambulance, desk } =
    usePublicConfig()?.emergencyNumbers ?? DEFAULT_EMERGENCY_NUMBERS;

  return (
    <Row gap="sm" align="stretch">
      <ActionTile
        icon={Phone}
        label={t('safety.calls.police', { phone: police })}
        onPress={() => callPhone(police)}
      />
      <ActionTile
        icon={Ambulance}
        label={t('safety.calls.ambulance', { phone: ambulance })}
        onPress={() => callPhone(ambulance)}
      />
      {desk && (
        <ActionTile icon={Headset} label={t('safety.calls.desk')} onPress={() => callPhone(desk)} />
      )}
    </Row>
  );
}
