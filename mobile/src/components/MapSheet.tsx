import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  startTransition,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ReduceMotion, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useIsWideScreen } from '../hooks/useIsWideScreen';
import { spacing } from '../theme';
import { Backdrop } from './Backdrop';
import { OverlayHeader } from './OverlayHeader';
import { HANDLE_HEIGHT, SheetHandle, sheetStyles, TOP_CLEARANCE } from './sheetParts';

interface MapSheetProps {
  /** The accessible name. A modal sheet also shows it as its title. */
  label: string;
  /** Dims the map, and adds a title, a close button and drag-to-close. Requires `onClose`. */
  modal?: boolean;
  /** Called by Android's Back button, and by the close controls of a modal sheet. */
  onClose?: () => void;
  /** Reports the height of the sheet, for the map's padding. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

const ANIMATION_DURATION_MS = 160;

export const InsideSheetContext = createContext(false);

/** A bottom sheet that is open while mounted. It fits its content, and scrolls if that is tall. */
export function MapSheet({
  label,
  modal = false,
  onClose,
  onHeightChange,
  children,
}: MapSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const topInset = insets.top + TOP_CLEARANCE;
  const [layerHeight, setLayerHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const snapPoints = useSharedValue<(string | number)[]>([HANDLE_HEIGHT]);
  const isWideScreen = useIsWideScreen();
  const isMotionReduced = useReducedMotion();
  const animationConfigs = useMemo(
    () => ({ duration: isMotionReduced ? 1 : ANIMATION_DURATION_MS }),
    [isMotionReduced],
  );
  useHardwareBack(onClose);

  useEffect(() => {
    if (layerHeight === 0 || contentHeight === 0) return;
    const height = Math.min(layerHeight - topInset, contentHeight + HANDLE_HEIGHT);
    // A transition, so that refitting the map does not delay the sheet's first paint.
    startTransition(() => onHeightChange?.(height));
  }, [contentHeight, layerHeight, topInset, onHeightChange]);

  function handleContentLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen below the top of the navigation stack has no size in a browser.
    if (layout.height === 0) return;
    snapPoints.set([layout.height + HANDLE_HEIGHT]);
    setContentHeight(layout.height);
  }

  return (
    <View
      style={[sheetStyles.layer, modal && styles.modalLayer]}
      accessibilityViewIsModal={modal}
      onLayout={({ nativeEvent }) => setLayerHeight(nativeEvent.layout.height)}
    >
      {modal && <Backdrop onPress={onClose} />}
      <View style={[sheetStyles.column, isWideScreen && sheetStyles.wideColumn]}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={topInset}
          // In a browser, dynamic sizing can overwrite the content height with a stale one.
          enableDynamicSizing={false}
          snapPoints={snapPoints}
          // The library's own reduced-motion path can leave a remounted sheet off screen,
          // so reduced motion runs a 1 ms animation instead.
          overrideReduceMotion={ReduceMotion.Never}
          animationConfigs={animationConfigs}
          // One step's sheet replaces another in place.
          animateOnMount={modal}
          enablePanDownToClose={modal}
          enableContentPanningGesture={false}
          // Over-drag pads the sheet past its container, which a focused input can then scroll.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          keyboardBlurBehavior="restore"
          onClose={modal ? onClose : undefined}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              role={modal ? 'dialog' : 'region'}
              aria-label={label}
              onLayout={handleContentLayout}
              style={[sheetStyles.content, { paddingBottom: insets.bottom + spacing.lg }]}
            >
              {modal && <OverlayHeader title={label} onClose={onClose} />}
              <InsideSheetContext value>{children}</InsideSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, sheetStyles.surface]} />;
}

const styles = StyleSheet.create({ modalLayer: { zIndex: 10 } });
