import { getFirstName } from '@adey/core';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionTile } from '../../../../components/ActionTile';
import { AppText } from '../../../../components/AppText';
import { Row } from '../../../../components/Flex';
import { setBookingOptions, useBookingStore } from '../../../../store/bookingStore';
import { colors, tones } from '../../../../theme';
import { NoteDialog } from './NoteDialog';
import { RiderDialog } from './RiderDialog';

export function BookingOptionTiles(): ReactElement {
  const { t } = useTranslation();
  const { note, withPin, rider } = useBookingStore();
  const [openDialog, setOpenDialog] = useState<'note' | 'rider' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <>
      <Row gap="sm" align="stretch">
        <ActionTile
          icon={PencilLine}
          label={t(note ? 'passenger.booking.editNote' : 'passenger.booking.addNote')}
          onPress={() => setOpenDialog('note')}
          style={note !== '' && styles.selected}
        />
        <ActionTile
          role="switch"
          aria-checked={withPin}
          icon={withPin ? Check : KeyRound}
          label={t('passenger.booking.pin')}
          onPress={() => setBookingOptions({ withPin: !withPin })}
          style={withPin && styles.selected}
        />
        <ActionTile
          icon={UsersRound}
          label={
            rider
              ? t('passenger.trip.forRider', { name: getFirstName(rider.name) })
              : t('passenger.booking.rider')
          }
          onPress={() => setOpenDialog('rider')}
          style={rider && styles.selected}
        />
      </Row>
      {withPin && (
        <AppText variant="small" color="textMuted">
          {t('passenger.booking.pinHint')}
        </AppText>
      )}
      {openDialog === 'note' && <NoteDialog note={note} onClose={closeDialog} />}
      {openDialog === 'rider' && <RiderDialog rider={rider} onClose={closeDialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: colors.brand, backgroundColor: tones.brand.surface },
});
