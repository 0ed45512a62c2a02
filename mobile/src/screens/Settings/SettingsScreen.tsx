import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Database from 'lucide-react-native/icons/database';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Flex';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { openPrivacyPolicy } from '../../device/privacyPolicy';
import { useCurrentUser } from '../../store/sessionStore';
import { spacing } from '../../theme';
import { AccountActions } from './AccountActions';
import { CreditsDialog } from './CreditsDialog';
import { ProfileForm, ProfilePhoto } from './Profile';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);
  if (!user) return null;

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack} contentStyle={styles.content}>
      <Section title={t('settings.language')}>
        <LanguageSwitch />
      </Section>
      <Section title={t('settings.profile.title')}>
        <ProfilePhoto user={user} />
        <ProfileForm user={user} />
      </Section>
      <Section title={t('settings.about.title')}>
        <ListRow
          role="link"
          icon={ShieldCheck}
          title={t('settings.about.privacy')}
          onPress={openPrivacyPolicy}
        />
        <ListRow
          icon={Database}
          title={t('settings.credits.title')}
          onPress={() => setAreCreditsOpen(true)}
        />
      </Section>
      <Section title={t('settings.account')}>
        <AppText variant="caption" color="textMuted">
          {t('settings.profile.signedInAs', { contact: user.authSubject })}
        </AppText>
        <AccountActions />
      </Section>
      <AppText variant="small" color="textMuted" align="center">
        {t('settings.about.version', { version: Constants.expoConfig?.version })}
      </AppText>
      {areCreditsOpen && <CreditsDialog onClose={() => setAreCreditsOpen(false)} />}
    </Screen>
  );
}

function Section({ title, children }: SectionProps): ReactElement {
  return (
    <Column>
      <AppText role="heading" aria-level={2} variant="button">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
