import { startTransition, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideScreen } from '../hooks/useIsWideScreen';
import { spacing } from '../theme';
import { SheetHandle, sheetStyles, TOP_CLEARANCE } from './sheetParts';

interface StaticSheetProps {
  /** The accessible name. */
  label: string;
  /** Reports the height of the sheet, for the map's padding. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/**
 * Looks like a `MapSheet`, but is in place in its first frame, whereas a `MapSheet` stays off
 * screen until it has been measured. It does not animate or avoid the keyboard.
 */
export function StaticSheet({ label, onHeightChange, children }: StaticSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isWideScreen = useIsWideScreen();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen below the top of the navigation stack has no size in a browser.
    if (layout.height > 0) startTransition(() => onHeightChange(layout.height));
  }

  return (
    <View style={[sheetStyles.layer, styles.layer, { top: insets.top + TOP_CLEARANCE }]}>
      <View
        onLayout={handleLayout}
        style={[sheetStyles.surface, styles.sheet, isWideScreen && sheetStyles.wideColumn]}
      >
        <SheetHandle />
        <ScrollView alwaysBounceVertical={false}>
          <View
            role="region"
            aria-label={label}
            style={[sheetStyles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
  sheet: { flexShrink: 1 },
});
