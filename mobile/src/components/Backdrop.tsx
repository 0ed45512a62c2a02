import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';

interface BackdropProps {
  onPress?: () => void;
}

/** Dims what is behind a sheet or dialog. It takes no focus, since each has a close button. */
export function Backdrop({ onPress }: BackdropProps): ReactElement {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress?.()}
      style={styles.backdrop}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
});
