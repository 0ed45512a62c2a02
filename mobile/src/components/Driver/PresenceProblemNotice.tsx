import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dismissBackgroundProblem, type PresenceProblem } from '../../store/presenceStore';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { BatterySettingsDialog } from './BatterySettingsDialog';
import { OpenSettingsButton } from './OpenSettingsButton';

interface PresenceProblemNoticeProps {
  problem: PresenceProblem;
}

/** Says why offers do not reach the driver, and what she can do. */
export function PresenceProblemNotice({ problem }: PresenceProblemNoticeProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    setIsDialogOpen(false);
    dismissBackgroundProblem();
  }

  return (
    <Notice
      tone={problem === 'background_stopped' ? 'brand' : 'danger'}
      title={t(`driver.presence.${problem}.title`)}
      message={t(`driver.presence.${problem}.message`)}
    >
      {problem === 'location_denied' ? (
        <OpenSettingsButton />
      ) : (
        <Button
          variant="secondary"
          size="small"
          icon={BatteryWarning}
          label={t('driver.battery.title')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && <BatterySettingsDialog onClose={closeDialog} />}
    </Notice>
  );
}
