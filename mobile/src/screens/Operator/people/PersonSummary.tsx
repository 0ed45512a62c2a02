import type { Person } from '@adey/core';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Flex';
import { CallButton } from '../../../components/Operator/CallButton';
import { Columns } from '../../../components/Operator/Columns';
import { DetailList } from '../../../components/Operator/DetailList';
import { formatPersonName } from '../../../components/Operator/personName';
import { SuspensionButton } from '../../../components/Operator/SuspensionButton';
import { useOperatorNavigation } from '../routes';
import { PersonStatus } from './PersonFields';
import { usePersonColumns } from './usePersonColumns';

interface PersonSummaryProps {
  person: Person;
}

export function PersonSummary({ person }: PersonSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useOperatorNavigation();
  const { phone, contact, rating, joined } = usePersonColumns();

  return (
    <Card>
      <Row>
        <Avatar name={person.name} photoUrl={person.photoUrl} />
        <Column flex={1} gap="xs">
          <AppText variant="heading">{formatPersonName(person.name)}</AppText>
          <PersonStatus person={person} />
        </Column>
        <CallButton name={person.name} phone={person.phone} />
      </Row>
      <DetailList
        details={[phone, contact, rating, joined].map(({ title, renderCell }) => ({
          label: title,
          value: renderCell(person),
        }))}
      />
      {person.approval === 'pending' && (
        <Button
          size="small"
          label={t('operator.people.review')}
          onPress={() => navigation.navigate('ApplicationReview', { userId: person.id })}
        />
      )}
      <Columns>
        <Button
          size="small"
          variant="secondary"
          icon={History}
          label={t('operator.pages.PastTrips')}
          onPress={() => navigation.navigate('PastTrips', { userId: person.id })}
        />
        <SuspensionButton person={person} />
      </Columns>
    </Card>
  );
}
