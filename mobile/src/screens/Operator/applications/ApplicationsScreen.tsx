import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Flex';
import { TablePage } from '../../../components/Operator/TablePage';
import { usePendingApplications } from '../../../hooks/useOperatorPeople';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { LicenceExpiry } from '../people/PersonFields';
import type { OperatorScreenProps } from '../routes';

export function ApplicationsScreen({
  navigation,
}: OperatorScreenProps<'Applications'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const applications = usePendingApplications();

  return (
    <TablePage
      title={t('operator.pages.Applications')}
      query={applications}
      columns={[
        {
          title: t('operator.labels.name'),
          flex: 1.8,
          renderCell: ({ name, portraitUrl, licenceSharedWith }) => (
            <Row>
              <Avatar name={t('operator.applications.portrait')} photoUrl={portraitUrl} size={44} />
              <Column flex={1} gap="xxs">
                <AppText variant="strong">{name}</AppText>
                {licenceSharedWith.length > 0 && (
                  <Badge tone="danger" label={t('operator.applications.licenceInUse')} />
                )}
              </Column>
            </Row>
          ),
        },
        { title: t('operator.labels.licenceNo'), renderCell: ({ licenceNo }) => licenceNo },
        {
          title: t('operator.labels.licenceExpiry'),
          flex: 1.3,
          renderCell: ({ licenceExpiry }) => <LicenceExpiry day={licenceExpiry} />,
        },
        { title: t('operator.labels.plate'), renderCell: ({ plate }) => plate },
        {
          title: t('operator.applications.submitted'),
          renderCell: ({ submittedAt }) => formatDateTime(submittedAt),
        },
      ]}
      onRowPress={({ userId }) => navigation.navigate('ApplicationReview', { userId })}
      emptyIcon={FileCheck}
      emptyTitle={t('operator.applications.empty')}
      emptyMessage={t('operator.applications.emptyHint')}
    />
  );
}
