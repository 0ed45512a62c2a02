import { isTripLive, type Trip } from '@adey/core';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWatchOwnPosition } from '../../hooks/useOwnPosition';
import { useTrustedContacts } from '../../hooks/useTrustedContacts';
import { closeSheet } from '../../store/safetyStore';
import { ListRow } from '../ListRow';
import { MapSheet } from '../MapSheet';
import { Notice } from '../Notice';
import { EmergencyCalls } from './EmergencyCalls';
import { ReportDialog } from './ReportDialog';
import { ShareTripDialog } from './ShareTripDialog';
import { SosPanel } from './SosPanel';

interface SafetySheetProps {
  trip: Trip | null;
  /** Set after the user answered "No" to a ride check. */
  isDeskAlerted?: boolean;
}

export function SafetySheet({ trip, isDeskAlerted }: SafetySheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<{ TrustedContacts: undefined }>>();
  const contactNames = useTrustedContacts().data?.map(({ name }) => name);
  const [openDialog, setOpenDialog] = useState<'share' | 'report' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const hasHadDriver = Boolean(trip?.driver) || trip?.statusCause === 'driver_cancelled';
  useWatchOwnPosition();

  return (
    <MapSheet modal label={t('safety.title')} onClose={closeSheet}>
      {isDeskAlerted && <Notice tone="brand" message={t('safety.check.deskAlerted')} />}
      <SosPanel trip={trip} />
      <EmergencyCalls />
      <View>
        {trip && isTripLive(trip) && (
          <ListRow
            variant="plain"
            icon={Share2}
            title={t('safety.share.title')}
            subtitle={t('safety.share.summary')}
            onPress={() => setOpenDialog('share')}
          />
        )}
        <ListRow
          variant="plain"
          icon={Users}
          title={t('safety.contacts.title')}
          subtitle={contactNames?.join(', ') || t('safety.contacts.summary')}
          onPress={() => {
            closeSheet();
            navigation.navigate('TrustedContacts');
          }}
        />
        {hasHadDriver && (
          <ListRow
            variant="plain"
            icon={Flag}
            title={t('safety.report.title')}
            subtitle={t('safety.report.summary')}
            onPress={() => setOpenDialog('report')}
          />
        )}
      </View>
      {trip && openDialog === 'share' && <ShareTripDialog tripId={trip.id} onClose={closeDialog} />}
      {trip && openDialog === 'report' && <ReportDialog tripId={trip.id} onClose={closeDialog} />}
    </MapSheet>
  );
}
