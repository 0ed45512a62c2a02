import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWideScreen } from '../../hooks/useIsWideScreen';
import { Column } from '../Flex';

interface ColumnsProps {
  /** Each child's share of the width. Defaults to equal shares. */
  weights?: number[];
  children: ReactNode;
}

/** Lays its children side by side on a wide screen, and stacks them on a phone. */
export function Columns({ weights = [], children }: ColumnsProps): ReactElement {
  const isWideScreen = useIsWideScreen();

  return (
    <Column style={isWideScreen && styles.wide}>
      {Children.map(
        children,
        (child, index) =>
          child && <Column flex={isWideScreen ? (weights[index] ?? 1) : undefined}>{child}</Column>,
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row' },
});
