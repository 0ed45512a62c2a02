import type { OperatorTrip } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Flex';
import { ListRow } from '../../../components/ListRow';
import { CallButton } from '../../../components/Operator/CallButton';
import { DetailList } from '../../../components/Operator/DetailList';
import { Panel } from '../../../components/Operator/Panel';
import { formatPersonName } from '../../../components/Operator/personName';
import { sizes } from '../../../theme';
import { getCarDetails } from '../people/carDetails';
import { useOperatorNavigation } from '../routes';

interface TripPartiesProps {
  trip: OperatorTrip;
}

interface PartyRowProps {
  roleLabel: string;
  name: string;
  phone?: string;
  /** Absent for a rider, who has no account. */
  userId?: string | null;
}

export function TripParties({ trip }: TripPartiesProps): ReactElement {
  const { t } = useTranslation();
  const { rider, driver } = trip;

  return (
    <Panel title={t('operator.trip.people')}>
      {rider && <PartyRow roleLabel={t('operator.trip.rider')} {...rider} />}
      <PartyRow
        roleLabel={t(rider ? 'operator.trip.bookedBy' : 'common.roles.passenger')}
        name={trip.bookerName}
        phone={trip.passenger.phone}
        userId={trip.passengerId}
      />
      {driver && (
        <>
          <PartyRow
            roleLabel={t('common.roles.driver')}
            name={driver.name}
            phone={driver.phone}
            userId={trip.driverId}
          />
          <DetailList details={getCarDetails(driver)} />
        </>
      )}
    </Panel>
  );
}

function PartyRow({ roleLabel, name, phone, userId }: PartyRowProps): ReactElement {
  const navigation = useOperatorNavigation();

  return (
    <Row>
      <ListRow
        variant="plain"
        title={formatPersonName(name)}
        subtitle={[roleLabel, phone].filter(Boolean).join(' · ')}
        onPress={userId ? () => navigation.navigate('Person', { userId }) : undefined}
        style={styles.party}
      />
      <CallButton name={name} phone={phone} />
    </Row>
  );
}

const styles = StyleSheet.create({
  party: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: 0 },
});
