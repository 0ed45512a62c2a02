import { MINUTE_MS, type DriverProfile } from '@adey/core';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { PickupTime } from '../../../components/DateTime';
import { ApprovalNotice } from '../../../components/Driver/ApprovalNotice';
import { OnMyWayButton } from '../../../components/Driver/OnMyWayButton';
import { FigureCard } from '../../../components/FigureCard';
import { Row } from '../../../components/Flex';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { MapSheet } from '../../../components/MapSheet';
import {
  getEarningsOfDay,
  hasLoadedEarnings,
  useEarnings,
  useToday,
} from '../../../hooks/useEarnings';
import { useOpenPreOrders } from '../../../hooks/useOpenPreOrders';
import { useUpcomingTrips } from '../../../hooks/useTrips';
import { useIsOffline } from '../../../store/connectionStore';
import type { DriverNavigation } from '../routes';
import { OnlineToggle } from './OnlineToggle';

interface PresenceSheetProps {
  application: DriverProfile;
  onHeightChange: (height: number) => void;
}

const PRE_ORDER_REFETCH_INTERVAL_MS = 5 * MINUTE_MS;
const UNKNOWN_FIGURE = '–';

/** Memoised, so that it does not re-render under an offer's sheet. */
export const PresenceSheet = memo(function PresenceSheet({
  application,
  onHeightChange,
}: PresenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<DriverNavigation>();
  const isOffline = useIsOffline();
  const isApproved = application.approval === 'approved';

  return (
    <MapSheet label={t('driver.home.sheet')} onHeightChange={onHeightChange}>
      {/* The key clears an "Awaiting approval" refusal once the application is reviewed. */}
      <OnlineToggle key={application.approval} isApproved={isApproved} />
      <ApprovalNotice
        application={application}
        onEdit={() => navigation.navigate('EditApplication')}
      />
      <TodayFigures />
      <NextClaimCard />
      {isApproved && !isOffline && <ScheduledOffersRow />}
    </MapSheet>
  );
});

function TodayFigures(): ReactElement {
  const { t } = useTranslation();
  const earnings = useEarnings();
  const { fares, trips } = getEarningsOfDay(earnings.items, useToday());
  const isLoaded = hasLoadedEarnings(earnings);

  return (
    <Row gap="sm" align="stretch">
      <FigureCard
        label={t('driver.home.todayFares')}
        value={isLoaded ? fares : UNKNOWN_FIGURE}
        unit={t('common.birr')}
        color="brand"
      />
      <FigureCard label={t('driver.home.todayTrips')} value={isLoaded ? trips : UNKNOWN_FIGURE} />
    </Row>
  );
}

function NextClaimCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<DriverNavigation>();
  const [trip] = useUpcomingTrips();
  if (!trip?.scheduledFor) return null;

  return (
    <Card>
      <PickupTime
        time={trip.scheduledFor}
        trailing={
          <IconButton
            variant="plain"
            icon={ChevronRight}
            label={t('driver.schedule.title')}
            onPress={() => navigation.navigate('Schedule')}
          />
        }
      />
      <OnMyWayButton key={trip.id} tripId={trip.id} scheduledFor={trip.scheduledFor} />
    </Card>
  );
}

function ScheduledOffersRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<DriverNavigation>();
  const { items, isLoading, error } = useOpenPreOrders(PRE_ORDER_REFETCH_INTERVAL_MS);
  const summary =
    items.length > 0
      ? t('driver.home.nearbyPreOrders', { count: items.length })
      : t('driver.home.noPreOrders');

  return (
    <ListRow
      icon={CalendarClock}
      title={t('driver.preOrders.title')}
      subtitle={isLoading || error ? undefined : summary}
      onPress={() => navigation.navigate('ScheduledOffers')}
    />
  );
}
