import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../Dialog';
import { ListRow } from '../ListRow';
import { OpenSettingsButton } from './OpenSettingsButton';

interface BatterySettingsDialogProps {
  onClose: () => void;
}

const PHONE_BRANDS = ['tecno', 'samsung'] as const;

export function BatterySettingsDialog({ onClose }: BatterySettingsDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog title={t('driver.battery.title')} message={t('driver.battery.intro')} onClose={onClose}>
      {PHONE_BRANDS.map((brand) => (
        <ListRow
          key={brand}
          title={t(`driver.battery.${brand}.brand`)}
          subtitle={t(`driver.battery.${brand}.steps`)}
        />
      ))}
      <OpenSettingsButton />
    </Dialog>
  );
}
