import type { DriverProfile } from '@adey/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { ApprovalNotice } from '../../../components/Driver/ApprovalNotice';
import { Row } from '../../../components/Flex';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PrivatePhoto } from '../../../components/PrivatePhoto';
import { Screen } from '../../../components/Screen';
import { QueryFallback } from '../../../components/States';
import { Plate } from '../../../components/Trip';
import { useApplication } from '../../../hooks/useApplication';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { radii } from '../../../theme';
import type { DriverScreenProps } from '../routes';
import { ApplicationForm } from './ApplicationForm';

interface ApplicationDetailsProps {
  application: DriverProfile;
  onEdit: () => void;
}

export function ApplicationScreen({ navigation }: DriverScreenProps<'Application'>): ReactElement {
  const { t } = useTranslation();
  const query = useApplication();

  return (
    <Screen title={t('driver.application.title')} onBack={navigation.goBack}>
      {query.data === undefined && <QueryFallback query={query} />}
      {query.data === null && <ApplicationForm application={null} />}
      {query.data && (
        <ApplicationDetails
          application={query.data}
          onEdit={() => navigation.navigate('EditApplication')}
        />
      )}
    </Screen>
  );
}

function ApplicationDetails({ application, onEdit }: ApplicationDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { name, portraitUrl, carMake, carModel, carColour, plate } = application;
  const expiryDay = useTimeFormat().formatDay(application.licenceExpiry, { withYear: true });

  return (
    <>
      {application.approval === 'approved' && (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={t('driver.application.approved.title')}
          message={t('driver.application.approved.message')}
        />
      )}
      <ApprovalNotice application={application} onEdit={onEdit} />
      <Card>
        <ListRow
          variant="plain"
          leading={<Avatar name={name} photoUrl={portraitUrl} highlighted />}
          title={name}
          subtitle={`${carMake} ${carModel} · ${carColour}`}
        />
        <Row>
          <Plate plate={plate} />
        </Row>
        <Divider />
        <ListRow
          variant="plain"
          title={`${t('driver.application.sections.licence')} ${application.licenceNo}`}
          subtitle={`${t('driver.application.fields.licenceExpiry')} · ${expiryDay}`}
        />
        <PrivatePhoto
          path={application.licencePhotoUrl}
          label={t('driver.application.fields.licencePhoto')}
          style={styles.licencePhoto}
        />
      </Card>
      <Button variant="secondary" label={t('driver.application.edit')} onPress={onEdit} />
    </>
  );
}

const styles = StyleSheet.create({
  licencePhoto: { width: '100%', aspectRatio: 1.6, borderRadius: radii.medium },
});
