import { OFFER_TIMEOUT_MS, SECOND_MS, type IsoTimestamp } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useNow } from '../../hooks/useNow';
import { colors } from '../../theme';
import { AppText } from '../AppText';

interface CountdownRingProps {
  expiresAt: IsoTimestamp;
}

const TICK_INTERVAL_MS = 250;
const SIZE = 56;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** The time left to answer an offer, on the server's clock. */
export function CountdownRing({ expiresAt }: CountdownRingProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow(TICK_INTERVAL_MS);
  const remainingMs = Math.min(
    OFFER_TIMEOUT_MS,
    Math.max(0, Date.parse(expiresAt) - now.getTime()),
  );
  const seconds = Math.ceil(remainingMs / SECOND_MS);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('driver.offer.secondsLeft', { count: seconds })}
      style={styles.countdown}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING_PROPS} stroke={colors.border} />
          <Circle
            {...RING_PROPS}
            stroke={colors.brand}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / OFFER_TIMEOUT_MS)}
          />
        </Svg>
      </View>
      <AppText variant="heading" maxFontSizeMultiplier={1.3}>
        {seconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
