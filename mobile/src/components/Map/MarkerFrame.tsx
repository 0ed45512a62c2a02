import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface MarkerFrameProps {
  size: number;
  rotation: number;
  testID?: string;
  children: ReactNode;
}

export function MarkerFrame({ size, rotation, testID, children }: MarkerFrameProps): ReactElement {
  const geometry = { width: size, height: size, transform: [{ rotate: `${rotation}deg` }] };
  return (
    // Android sizes a marker's bitmap from this view, so it must not be flattened.
    <View testID={testID} collapsable={false} style={[styles.frame, geometry]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
