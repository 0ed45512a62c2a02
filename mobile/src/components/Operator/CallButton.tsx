import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callPhone } from '../../device/links';
import { IconButton } from '../IconButton';

interface CallButtonProps {
  name: string;
  phone: string | undefined;
}

export function CallButton({ name, phone }: CallButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (!phone) return null;

  return (
    <IconButton
      icon={Phone}
      label={t('operator.callPerson', { name })}
      onPress={() => callPhone(phone)}
    />
  );
}
