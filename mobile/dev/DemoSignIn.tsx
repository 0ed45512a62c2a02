import { ROLES } from '@adey/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import CarFront from 'lucide-react-native/icons/car-front';
import Headset from 'lucide-react-native/icons/headset';
import Inbox from 'lucide-react-native/icons/inbox';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../src/components/ActionTile';
import { AppText } from '../src/components/AppText';
import { Column, Row } from '../src/components/Flex';
import { ErrorNotice, Notice } from '../src/components/Notice';
import { useCodeRequestStore, type CodeRequest } from '../src/store/codeRequestStore';
import { fetchLatestCode, signInAsDemoUser, useIsDemoEnabled } from './demoApi';
import { useDevStrings } from './strings';

const ROLE_ICONS = { passenger: UserRound, driver: CarFront, operator: Headset };

/** One-tap logins on the sign-in screen, and the dev inbox's code on the code screen. */
export function DemoSignIn(): ReactElement | null {
  const isDemoEnabled = useIsDemoEnabled();
  const codeRequest = useCodeRequestStore((state) => state.codeRequest);
  if (!isDemoEnabled) return null;
  return codeRequest ? <InboxCode {...codeRequest} /> : <DemoLogins />;
}

function DemoLogins(): ReactElement {
  const { t } = useTranslation();
  const strings = useDevStrings();
  const signIn = useMutation({ mutationFn: signInAsDemoUser });

  return (
    <Column gap="sm">
      <AppText variant="caption" color="textMuted">
        {strings.demoAccount}
      </AppText>
      <Row gap="sm" align="stretch">
        {ROLES.map((role) => (
          <ActionTile
            key={role}
            icon={ROLE_ICONS[role]}
            label={t(`common.roles.${role}`)}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(role)}
          />
        ))}
      </Row>
      <ErrorNotice error={signIn.error} />
    </Column>
  );
}

function InboxCode({ contact, sentAtMs }: CodeRequest): ReactElement | null {
  const strings = useDevStrings();
  const { data: code } = useQuery({
    queryKey: ['dev', 'inbox', contact, sentAtMs],
    queryFn: () => fetchLatestCode(contact),
  });
  return code ? <Notice icon={Inbox} title={code} message={strings.inbox} /> : null;
}
