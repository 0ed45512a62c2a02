import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

interface StopSymbolProps {
  kind: 'pickup' | 'destination';
}

export const STOP_SYMBOL_SIZE = 10;

export function StopSymbol({ kind }: StopSymbolProps): ReactElement {
  return <View style={[styles.symbol, styles[kind]]} />;
}

const styles = StyleSheet.create({
  symbol: { width: STOP_SYMBOL_SIZE, height: STOP_SYMBOL_SIZE },
  pickup: { borderRadius: radii.pill, backgroundColor: colors.pickup },
  destination: { borderRadius: 1, backgroundColor: colors.destination },
});
