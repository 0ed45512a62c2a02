import type { ReactElement, ReactNode } from 'react';
import { useIsWideScreen } from '../../hooks/useIsWideScreen';
import { Column, Row } from '../Flex';
import { MenuButton } from '../MenuButton';
import { Screen } from '../Screen';

export interface OperatorPageProps {
  title: string;
  /** The page's main buttons: beside the title on a wide screen, at the bottom on a phone. */
  actions?: ReactNode;
  onBack?: () => void;
  scrollable?: boolean;
  children: ReactNode;
}

export function OperatorPage({ actions, ...screenProps }: OperatorPageProps): ReactElement {
  const isWideScreen = useIsWideScreen();

  return (
    <Screen
      fullWidth
      headerLeft={!isWideScreen && !screenProps.onBack && <MenuButton />}
      headerRight={isWideScreen && actions && <Row gap="sm">{actions}</Row>}
      footer={!isWideScreen && actions && <Column gap="sm">{actions}</Column>}
      {...screenProps}
    />
  );
}
