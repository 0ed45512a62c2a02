import type { Trip } from '@adey/core';
import { useKeepAwake } from 'expo-keep-awake';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionTile } from '../../../components/ActionTile';
import { Card, Divider } from '../../../components/Card';
import { PickupTime } from '../../../components/DateTime';
import { PresenceProblemNotice } from '../../../components/Driver/PresenceProblemNotice';
import { StopLine } from '../../../components/Driver/StopLine';
import { Row } from '../../../components/Flex';
import { MapSheet } from '../../../components/MapSheet';
import { Notice } from '../../../components/Notice';
import { MessageButton } from '../../../components/Safety/MessageButton';
import { ShareTripButton } from '../../../components/Safety/ShareTripButton';
import { callPhone, openNavigation } from '../../../device/links';
import { useHasQueuedTaps } from '../../../hooks/useTrips';
import { useIsOffline } from '../../../store/connectionStore';
import { usePresenceStore } from '../../../store/presenceStore';
import { colors, spacing } from '../../../theme';
import { CancelTripDialog } from './CancelTripDialog';
import { NextStepButton } from './NextStepButton';
import { getNextStop } from './tripProgress';
import { TripHeading } from './TripHeading';

interface TripProps {
  trip: Trip;
}

interface ActiveTripSheetProps extends TripProps {
  onHeightChange: (height: number) => void;
}

export function ActiveTripSheet({ trip, onHeightChange }: ActiveTripSheetProps): ReactElement {
  const { t } = useTranslation();
  const { kind, stop } = getNextStop(trip);
  const isBeforePickup = kind === 'pickup';
  // Deactivation rejects if the wake lock was refused, or if Android has destroyed the activity.
  useKeepAwake('active-trip', { suppressDeactivateWarnings: true });

  return (
    <MapSheet label={t('driver.trip.sheet')} onHeightChange={onHeightChange}>
      <TripHeading trip={trip} />
      <Card style={styles.stopCard}>
        <StopLine kind={kind} stop={stop} detail={isBeforePickup ? trip.note : null}>
          <ActionTile
            icon={Navigation}
            label={t('driver.trip.navigate')}
            onPress={() => openNavigation(stop)}
            style={styles.navigate}
          />
        </StopLine>
        {trip.status === 'arrived' && (
          <>
            <Divider />
            <StopLine kind="destination" stop={trip.destination} />
          </>
        )}
        {isBeforePickup && trip.scheduledFor && <PickupTime time={trip.scheduledFor} />}
      </Card>
      <TrackingNotice trip={trip} />
      <TripActions trip={trip} />
      <NextStepButton trip={trip} />
    </MapSheet>
  );
}

function TrackingNotice({ trip }: TripProps): ReactElement | null {
  const { t } = useTranslation();
  const problem = usePresenceStore((state) => state.problem);
  const hasQueuedTaps = useHasQueuedTaps(trip.id);
  const isOffline = useIsOffline();

  if (problem === 'no_fix' || problem === 'location_denied') {
    return <PresenceProblemNotice problem={problem} />;
  }
  return hasQueuedTaps && isOffline ? <Notice message={t('driver.trip.queued')} /> : null;
}

function TripActions({ trip }: TripProps): ReactElement {
  const { t } = useTranslation();
  const [isCancelDialogOpen, setIsCancelDialogOpen] = useState(false);
  const { phone } = trip.passenger;
  const canCancel = trip.status !== 'in_progress';

  return (
    <>
      <Row gap="sm" align="stretch">
        {phone ? (
          <ActionTile
            icon={Phone}
            label={t('common.call')}
            aria-label={t('driver.trip.call')}
            onPress={() => callPhone(phone)}
          />
        ) : null}
        <MessageButton trip={trip} />
        <ShareTripButton trip={trip} />
        {canCancel && (
          <ActionTile
            icon={X}
            label={t('common.cancel')}
            onPress={() => setIsCancelDialogOpen(true)}
          />
        )}
      </Row>
      {canCancel && isCancelDialogOpen && (
        <CancelTripDialog trip={trip} onClose={() => setIsCancelDialogOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stopCard: { gap: spacing.sm, paddingVertical: spacing.md, paddingRight: spacing.md },
  navigate: {
    flexGrow: 0,
    flexShrink: 0,
    flexBasis: 76,
    backgroundColor: colors.border,
  },
});
