import type { IncidentDetail } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Divider } from '../../../components/Card';
import { Row } from '../../../components/Flex';
import { CallButton } from '../../../components/Operator/CallButton';
import { Panel } from '../../../components/Operator/Panel';
import { formatPersonName } from '../../../components/Operator/personName';
import { SuspensionButton } from '../../../components/Operator/SuspensionButton';
import { Plate } from '../../../components/Trip/Plate';

interface IncidentPeopleProps {
  incident: IncidentDetail;
}

export function IncidentPeople({ incident }: IncidentPeopleProps): ReactElement {
  const { t } = useTranslation();
  const { people, car, reporterId } = incident;
  // On a caller's trip, the operator only made the booking.
  const involvedPeople = people.filter(({ role }) => role !== 'operator');

  return (
    <Panel title={t('incidents.people')}>
      {involvedPeople.map(({ userId, role, name, phone, status, hasLeftTrip }) => (
        <Row key={userId ?? role} wrap gap="sm" role="group" aria-label={formatPersonName(name)}>
          <View style={styles.identity}>
            <Row wrap gap="sm">
              <AppText variant="strong">{formatPersonName(name)}</AppText>
              {reporterId && userId === reporterId && (
                <Badge tone="brand" label={t('incidents.reporter')} />
              )}
              {hasLeftTrip && <Badge tone="neutral" label={t('incidents.formerDriver')} />}
            </Row>
            <AppText variant="caption" color="textMuted" selectable>
              {[t(role === 'rider' ? 'incidents.rider' : `common.roles.${role}`), phone]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
          </View>
          <Row gap="sm">
            <CallButton name={name} phone={phone} />
            {userId && status && <SuspensionButton person={{ id: userId, name, status }} />}
          </Row>
        </Row>
      ))}
      {car && (
        <>
          <Divider />
          <Row wrap gap="sm">
            <View style={styles.identity}>
              <AppText variant="strong">{`${car.carMake} ${car.carModel}`}</AppText>
              <AppText variant="caption" color="textMuted">
                {car.carColour}
              </AppText>
            </View>
            <Plate plate={car.plate} />
          </Row>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, maxWidth: '100%' },
});
