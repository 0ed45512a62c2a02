import { getAvailableCorrections, type OperatorTrip, type TripCorrection } from '@adey/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Flex';
import { ReasonDialog } from '../../../components/Operator/ReasonDialog';
import { correctTrip } from '../../../hooks/useOperatorTrips';
import { FareCorrectionDialog } from './FareCorrectionDialog';

interface TripCorrectionsProps {
  trip: OperatorTrip;
}

interface CorrectionDraft {
  correction: TripCorrection;
  /** The trip when the dialog opened. The server refuses the correction if it has changed. */
  trip: OperatorTrip;
}

function isDestructive(correction: TripCorrection): boolean {
  return correction === 'cancel' || correction === 'end';
}

export function TripCorrections({ trip }: TripCorrectionsProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<CorrectionDraft | null>(null);
  const closeDialog = (): void => setDraft(null);

  return (
    <Row wrap gap="sm" style={styles.buttons}>
      {getAvailableCorrections(trip).map((correction) => (
        <Button
          key={correction}
          size="small"
          variant={isDestructive(correction) ? 'danger' : 'secondary'}
          label={t(`operator.corrections.${correction}.label`)}
          onPress={() => setDraft({ correction, trip })}
          style={styles.button}
        />
      ))}
      {draft?.correction === 'fare' && (
        <FareCorrectionDialog trip={draft.trip} onClose={closeDialog} />
      )}
      {draft && draft.correction !== 'fare' && (
        <ReasonDialog
          title={t(`operator.corrections.${draft.correction}.label`)}
          message={t(`operator.corrections.${draft.correction}.hint`)}
          confirmLabel={t(`operator.corrections.${draft.correction}.label`)}
          danger={isDestructive(draft.correction)}
          onSubmit={(reason) =>
            correctTrip(draft.trip.id, draft.correction, { reason, version: draft.trip.version })
          }
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, maxWidth: '100%' },
  button: { flexGrow: 1 },
});
