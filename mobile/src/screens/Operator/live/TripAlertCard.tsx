import { formatStopwatch, type TripAlert } from '@adey/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useNow } from '../../../hooks/useNow';
import { useStopFormat } from '../../../hooks/useStopFormat';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { getTravellerName } from '../trip/useTripTable';

interface TripAlertCardProps extends TripAlert {
  onPress: () => void;
}

const ALERT_ICONS = {
  driver_silent: WifiOff,
  search_failing: Hourglass,
  pre_order_unclaimed: CalendarClock,
  marked: Flag,
};

export function TripAlertCard({ kind, trip, onPress }: TripAlertCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { formatRoute } = useStopFormat();
  const { formatTimeUntil } = useTimeFormat();

  function getTitle(): string {
    if (kind === 'driver_silent') return t('operator.live.driverSilent');
    if (kind === 'search_failing' && trip.searchExpiresAt) {
      const remainingMs = Date.parse(trip.searchExpiresAt) - now.getTime();
      return t('operator.live.searchFailing', { time: formatStopwatch(remainingMs) });
    }
    return trip.reviewFlag
      ? t(`operator.trip.flags.${trip.reviewFlag}`)
      : t('operator.live.preOrderUnclaimed');
  }

  const pickupTime = kind === 'pre_order_unclaimed' ? trip.scheduledFor : null;
  const detail = pickupTime ? formatTimeUntil(pickupTime) : getTravellerName(trip);

  return (
    <ListRow
      icon={ALERT_ICONS[kind]}
      title={getTitle()}
      subtitle={`${formatRoute(trip)} · ${detail}`}
      onPress={onPress}
    />
  );
}
