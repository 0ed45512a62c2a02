import type { Application } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Flex';
import { Notice } from '../../../components/Notice';
import { DetailList } from '../../../components/Operator/DetailList';
import { Panel } from '../../../components/Operator/Panel';
import { getCarDetails } from '../people/carDetails';
import { LicenceExpiry } from '../people/PersonFields';
import { useOperatorNavigation } from '../routes';
import { DocumentPhoto } from './DocumentPhoto';

interface ApplicationDocumentsProps {
  application: Application;
}

const PORTRAIT_ASPECT_RATIO = 0.8;
const LICENCE_ASPECT_RATIO = 1.5;

export function ApplicationDocuments({ application }: ApplicationDocumentsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useOperatorNavigation();

  return (
    <Panel title={t('operator.applications.documents')}>
      {application.licenceSharedWith.length > 0 && (
        <Notice
          tone="danger"
          title={t('operator.applications.licenceInUse')}
          message={t('operator.applications.licenceInUseBy')}
        >
          <Row wrap gap="sm">
            {application.licenceSharedWith.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                onPress={() => navigation.push('Person', { userId: id })}
              />
            ))}
          </Row>
        </Notice>
      )}
      <Row gap="sm" align="flex-start">
        {application.portraitUrl && (
          <DocumentPhoto
            label={t('operator.applications.portrait')}
            path={application.portraitUrl}
            aspectRatio={PORTRAIT_ASPECT_RATIO}
          />
        )}
        <DocumentPhoto
          label={t('operator.applications.licencePhoto')}
          path={application.licencePhotoUrl}
          aspectRatio={LICENCE_ASPECT_RATIO}
        />
      </Row>
      <DetailList
        details={[
          { label: t('operator.labels.name'), value: application.name },
          {
            label: t('operator.applications.gender'),
            value: t(`operator.applications.${application.genderDeclared}`),
          },
          ...getCarDetails(application),
          { label: t('operator.labels.licenceNo'), value: application.licenceNo },
          {
            label: t('operator.labels.licenceExpiry'),
            value: <LicenceExpiry inBothCalendars day={application.licenceExpiry} />,
          },
        ]}
      />
    </Panel>
  );
}
