import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dismissConfirmDialog } from '../../../components/ConfirmDialog';
import { MenuButton } from '../../../components/MenuButton';
import { SafetyButton } from '../../../components/Safety/SafetyButton';
import { Screen } from '../../../components/Screen';
import { QueryFallback } from '../../../components/States';
import { useApplication } from '../../../hooks/useApplication';
import { useCurrentTrip } from '../../../hooks/useTrips';
import { useOffer } from '../../../store/offerStore';
import { ApplicationForm } from '../application/ApplicationForm';
import type { DriverScreenProps } from '../routes';
import { DrivingView } from './DrivingView';

export function HomeScreen({ navigation }: DriverScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const applicationQuery = useApplication();
  const application = applicationQuery.data;
  const trip = useCurrentTrip();
  const offer = useOffer();
  const currentTripId = offer?.tripId ?? trip?.id;

  // An offer or a new trip needs the driver's attention on whichever screen she is.
  useEffect(() => {
    if (!currentTripId || navigation.isFocused()) return;
    dismissConfirmDialog();
    navigation.popToTop();
  }, [currentTripId, navigation]);

  if (application || trip || offer) {
    return <DrivingView application={application ?? null} trip={trip} offer={offer} />;
  }
  if (application === undefined) {
    return (
      <Screen
        title={t('common.appName')}
        headerLeft={<MenuButton />}
        headerRight={<SafetyButton />}
      >
        <QueryFallback query={applicationQuery} />
      </Screen>
    );
  }
  return (
    <Screen title={t('driver.application.formTitle')} headerLeft={<MenuButton />}>
      <ApplicationForm application={null} />
    </Screen>
  );
}
