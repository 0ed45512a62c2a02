import type { LatLng } from '@adey/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsWideScreen } from '../../hooks/useIsWideScreen';
import { getServices } from '../../services';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { CenterPin } from './CenterPin';
import { CameraContext, type CameraControls } from './MapCamera';
import { MapSurface } from './MapSurface';
import type { MapInsets, MapSurfaceHandle } from './types';
import { getFitPadding } from './viewport';

interface CityMapProps {
  /** The heights of the `MapTopBar` and the `MapSheet` that cover the map. */
  insets?: { top?: number; bottom?: number };
  onPress?: (point: LatLng) => void;
  /** Shows a fixed pin at the centre, and reports its position after each camera move. */
  onCenterChange?: (center: LatLng) => void;
  /** Shows the recentre button at all times, not only after the user has moved the map. */
  onRecenter?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const NO_INSETS: MapInsets = { top: 0, bottom: 0, left: 0 };
const SIDE_PANEL_INSETS: MapInsets = { ...NO_INSETS, left: sizes.sheetMaxWidth + spacing.lg };

export function CityMap({
  insets,
  onPress,
  onCenterChange,
  onRecenter,
  style,
  children,
}: CityMapProps): ReactElement {
  const { t } = useTranslation();
  const { tileUrl, tileAttribution } = getServices();
  const surfaceRef = useRef<MapSurfaceHandle>(null);
  const hasFittedRef = useRef(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isFollowing, setIsFollowing] = useState(true);
  const resumeFollowing = useCallback(() => setIsFollowing(true), []);
  const stopFollowing = useCallback(() => setIsFollowing(false), []);

  const hasCenterPin = onCenterChange !== undefined;
  // On a wide screen the sheet is a panel at the left.
  const hasSidePanel = useIsWideScreen() && Boolean(insets?.bottom);
  const coveredInsets = hasSidePanel
    ? SIDE_PANEL_INSETS
    : { top: insets?.top ?? 0, bottom: insets?.bottom ?? 0, left: 0 };
  // Equal padding puts a fitted point under the centre pin.
  const { top, bottom, left } = hasCenterPin ? NO_INSETS : coveredInsets;

  const cameraControls = useMemo<CameraControls>(() => {
    const padding = getFitPadding({ top, bottom, left }, size.height);
    return {
      resumeFollowing,
      followBounds: (bounds) => {
        if (!isFollowing || size.height === 0) return;
        surfaceRef.current?.fitBounds(bounds, padding, hasFittedRef.current);
        hasFittedRef.current = true;
      },
    };
  }, [top, bottom, left, size, isFollowing, resumeFollowing]);

  return (
    <View style={[styles.map, style]} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <CameraContext value={cameraControls}>
        <MapSurface
          ref={surfaceRef}
          tileUrl={tileUrl}
          label={t('map.label')}
          onGesture={stopFollowing}
          onPress={onPress}
          onCenterChange={onCenterChange}
        >
          {children}
        </MapSurface>
      </CameraContext>
      {hasCenterPin && <CenterPin />}
      <View style={[styles.footer, { bottom: coveredInsets.bottom, left: coveredInsets.left }]}>
        <AppText color="textMuted" maxFontSizeMultiplier={1.3} style={styles.attribution}>
          {tileAttribution}
        </AppText>
        {(onRecenter || !isFollowing) && (
          <IconButton
            variant="round"
            icon={LocateFixed}
            label={t('map.recenter')}
            onPress={() => {
              resumeFollowing();
              onRecenter?.();
            }}
            style={styles.recenterButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  footer: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  attribution: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.background,
    fontSize: 10,
    lineHeight: 16,
  },
  recenterButton: { marginBottom: spacing.xs },
});
