import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideScreen } from '../hooks/useIsWideScreen';
import { sizes, spacing } from '../theme';
import { MenuButton } from './MenuButton';

interface MapTopBarProps {
  /** Defaults to the menu button. */
  left?: ReactNode;
  right?: ReactNode;
  /** Floats below the buttons. */
  children?: ReactNode;
}

/** The controls that float over the top of a full-screen map. */
export function MapTopBar({
  left = <MenuButton />,
  right,
  children,
}: MapTopBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isWideScreen = useIsWideScreen();

  return (
    <View style={[styles.bar, { top: insets.top + spacing.lg }]}>
      <View style={styles.buttons}>
        {left}
        {right}
      </View>
      <View style={[styles.content, isWideScreen && styles.wideContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  content: { gap: spacing.md, pointerEvents: 'box-none' },
  wideContent: { width: sizes.sheetMaxWidth },
});
