import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

/** A pin whose tip is at the centre of its parent. */
export function CenterPin(): ReactElement {
  return (
    <View testID="center-pin" style={styles.pin}>
      <View style={styles.head} />
      <View style={styles.stem} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    bottom: '50%',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  head: {
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    borderWidth: 11,
    borderColor: colors.brand,
    backgroundColor: colors.background,
  },
  stem: { width: 3, height: 18, backgroundColor: colors.brand },
});
