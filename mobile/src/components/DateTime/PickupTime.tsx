import { SECOND_MS, type IsoTimestamp } from '@adey/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement, ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { colors } from '../../theme';
import { AppText } from '../AppText';
import { Column, Row } from '../Flex';

interface PickupTimeProps {
  time: Date | IsoTimestamp;
  /** A line about the trip, below the time. */
  summary?: string;
  trailing?: ReactNode;
}

const REFRESH_INTERVAL_MS = 20 * SECOND_MS;

export function PickupTime({ time, summary, trailing }: PickupTimeProps): ReactElement {
  useNow(REFRESH_INTERVAL_MS);
  const { title, detail } = useTimeFormat().describePickupTime(time);

  return (
    <Row>
      <CalendarClock size={22} color={colors.brand} />
      <Column flex={1} gap="xxs">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
        {summary ? <AppText variant="label">{summary}</AppText> : null}
      </Column>
      {trailing}
    </Row>
  );
}
