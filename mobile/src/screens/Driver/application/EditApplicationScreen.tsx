import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/Screen';
import { QueryFallback } from '../../../components/States';
import { useApplication } from '../../../hooks/useApplication';
import type { DriverScreenProps } from '../routes';
import { ApplicationForm } from './ApplicationForm';

export function EditApplicationScreen({
  navigation,
}: DriverScreenProps<'EditApplication'>): ReactElement {
  const { t } = useTranslation();
  const query = useApplication();

  return (
    <Screen title={t('driver.application.title')} onBack={navigation.goBack}>
      {query.data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <ApplicationForm application={query.data} onSubmitted={navigation.goBack} />
      )}
    </Screen>
  );
}
