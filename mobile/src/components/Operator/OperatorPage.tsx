import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWideScreen } from '../../hooks/useIsWideScreen';
import { sizes } from '../../theme';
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
      headerRight={
        isWideScreen && (
          <Row gap="sm" style={styles.actions}>
            {actions}
          </Row>
        )
      }
      footer={!isWideScreen && actions && <Column gap="sm">{actions}</Column>}
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the title at the same height on pages without actions.
  actions: { minHeight: sizes.touchTarget },
});
