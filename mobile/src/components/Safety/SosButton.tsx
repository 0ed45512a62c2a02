import * as Haptics from 'expo-haptics';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, radii, spacing, tones } from '../../theme';
import { AppText } from '../AppText';
import { Row } from '../Flex';

interface SosButtonProps {
  onActivate: () => void;
}

export const SOS_HOLD_MS = 1500;
const PRESS_RETENTION_PX = 80;

export function SosButton({ onActivate }: SosButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const holdTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(holdTimer.current), []);

  const activateSos = (): void => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
    onActivate();
  };
  // `onLongPress` is cancelled by 10 px of movement, which a hand in a moving car exceeds.
  const startHold = (): void => {
    setIsHeld(true);
    holdTimer.current = setTimeout(activateSos, SOS_HOLD_MS);
  };
  const cancelHold = (): void => {
    setIsHeld(false);
    clearTimeout(holdTimer.current);
  };

  return (
    <Pressable
      role="button"
      aria-label={t('safety.sos.hold')}
      // A screen reader's double tap cannot be held.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={activateSos}
      pressRetentionOffset={PRESS_RETENTION_PX}
      onPressIn={startHold}
      onPressOut={cancelHold}
      // With a handler set, a touch browser does not open its context menu during the hold.
      onLongPress={() => undefined}
      style={styles.button}
    >
      <Animated.View
        style={[
          styles.progress,
          {
            width: isHeld ? '100%' : '0%',
            transitionProperty: 'width',
            transitionDuration: isHeld ? SOS_HOLD_MS : 0,
            transitionTimingFunction: 'linear',
          },
        ]}
      />
      <Row justify="center">
        <Siren size={28} color={colors.white} />
        <AppText variant="heading" color="white" selectable={false} style={styles.label}>
          {t(isHeld ? 'safety.sos.keepHolding' : 'safety.sos.hold')}
        </AppText>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 88,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.dangerFill,
  },
  progress: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: tones.danger.border,
  },
  label: { flexShrink: 1 },
});
