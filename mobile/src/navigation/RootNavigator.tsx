import type { Role } from '@adey/core';
import {
  DarkTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
  type PathConfigMap,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../components/States';
import { BlockedScreen } from '../screens/Auth/BlockedScreen';
import { SignInFlow } from '../screens/Auth/SignInFlow';
import { SignUpScreen } from '../screens/Auth/SignUpScreen';
import { WEB_BASE_PATH } from '../settings';
import { useSessionStore } from '../store/sessionStore';
import { colors } from '../theme';
import { operatorLinkingScreens, OperatorStack } from './OperatorStack';
import { driverLinkingScreens, DriverStack } from './DriverStack';
import { passengerLinkingScreens, PassengerStack } from './PassengerStack';

interface RoleNavigator {
  Stack: ComponentType;
  linking: LinkingOptions<ParamListBase>;
}

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.brand },
};

/** The first of `screens` is placed below a deep-linked screen, so that Back leads to it. */
function createLinking(screens: PathConfigMap<ParamListBase>): LinkingOptions<ParamListBase> {
  return {
    prefixes: [createURL('/')],
    config: { path: WEB_BASE_PATH, initialRouteName: Object.keys(screens)[0], screens },
  };
}

const ROLE_NAVIGATORS: Record<Role, RoleNavigator> = {
  passenger: { Stack: PassengerStack, linking: createLinking(passengerLinkingScreens) },
  driver: { Stack: DriverStack, linking: createLinking(driverLinkingScreens) },
  operator: { Stack: OperatorStack, linking: createLinking(operatorLinkingScreens) },
};

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const status = useSessionStore((session) => session.status);
  const role = useSessionStore((session) => session.user?.role);

  if (status === 'signedOut') return <SignInFlow />;
  if (status === 'signingUp') return <SignUpScreen />;
  if (status === 'blocked') return <BlockedScreen />;
  if (status === 'restoring' || !role) return <LoadingState />;

  const { Stack, linking } = ROLE_NAVIGATORS[role];
  return (
    <NavigationContainer
      key={role}
      theme={NAVIGATION_THEME}
      linking={linking}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <Stack />
    </NavigationContainer>
  );
}
