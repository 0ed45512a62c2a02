import Ban from 'lucide-react-native/icons/ban';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { callPhone } from '../../device/links';
import { usePublicConfig } from '../../hooks/usePublicConfig';
import { signOut } from '../../store/sessionStore';

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  const deskPhone = usePublicConfig()?.emergencyNumbers.desk;

  return (
    <Screen
      footer={
        <>
          {deskPhone ? (
            <Button
              icon={Phone}
              label={t('auth.blocked.callDesk')}
              onPress={() => callPhone(deskPhone)}
            />
          ) : null}
          <Button variant="secondary" label={t('auth.blocked.leave')} onPress={signOut} />
        </>
      }
    >
      <EmptyState icon={Ban} title={t('auth.blocked.title')} message={t('auth.blocked.message')} />
    </Screen>
  );
}
