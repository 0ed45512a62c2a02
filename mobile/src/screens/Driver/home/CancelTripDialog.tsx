import {
  DRIVER_CANCEL_REASONS,
  formatStopwatch,
  type DriverCancelReason,
  type Trip,
} from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { useNow } from '../../../hooks/useNow';
import { cancelTrip } from '../../../store/tripActions';
import { sizes, spacing } from '../../../theme';

interface CancelTripDialogProps {
  trip: Trip;
  onClose: () => void;
}

/** Says when a no-show can be reported. Undefined once it can. */
function useNoShowHint({ noShowAllowedAt }: Trip): string | undefined {
  const { t } = useTranslation();
  const now = useNow();
  if (!noShowAllowedAt) return t('driver.cancel.noShowAfterWait');
  const remainingMs = Date.parse(noShowAllowedAt) - now.getTime();
  if (remainingMs <= 0) return undefined;
  return t('driver.cancel.noShowCountdown', { time: formatStopwatch(remainingMs) });
}

export function CancelTripDialog({ trip, onClose }: CancelTripDialogProps): ReactElement {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<DriverCancelReason>();
  const cancellation = useMutation({ mutationFn: () => cancelTrip(trip.id, selectedReason) });
  const noShowHint = useNoShowHint(trip);
  const outcome =
    selectedReason === 'no_show' || selectedReason === 'unsafe' ? selectedReason : 'search';

  function renderReason(reason: DriverCancelReason): ReactElement {
    const isSelected = reason === selectedReason;
    const unavailableHint = reason === 'no_show' ? noShowHint : undefined;
    return (
      <ListRow
        key={reason}
        variant="plain"
        role="radio"
        aria-checked={isSelected}
        icon={isSelected ? CircleCheck : Circle}
        iconColor={isSelected ? 'brand' : 'textMuted'}
        title={t(`driver.cancel.reasons.${reason}`)}
        trailing={null}
        subtitle={unavailableHint}
        disabled={unavailableHint !== undefined}
        onPress={() => setSelectedReason(reason)}
        style={styles.reason}
      />
    );
  }

  return (
    <Dialog title={t('driver.cancel.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('driver.cancel.title')}>
        {DRIVER_CANCEL_REASONS.map(renderReason)}
      </View>
      {selectedReason && <Notice message={t(`driver.cancel.outcomes.${outcome}`)} />}
      <ErrorNotice error={cancellation.error} />
      <Button
        variant="dangerFilled"
        label={t('driver.cancel.confirm')}
        disabled={!selectedReason}
        loading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  reason: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
});
