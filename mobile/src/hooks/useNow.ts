import { SECOND_MS } from '@adey/core';
import { useEffect, useState } from 'react';

import { getServerNow, onClockAdjusted } from '../api/serverClock';
import { combineSubscriptions, startInterval } from '../utils/emitter';

/** The server's time, updated every `intervalMs`. */
export function useNow(intervalMs = SECOND_MS): Date {
  const [now, setNow] = useState(getServerNow);
  useEffect(() => {
    const updateNow = (): void => setNow(getServerNow());
    return combineSubscriptions(startInterval(updateNow, intervalMs), onClockAdjusted(updateNow));
  }, [intervalMs]);
  return now;
}
