import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OperatorPage } from '../../../components/Operator/OperatorPage';
import { QueryFallback } from '../../../components/States';
import { useFareConfig } from '../../../hooks/useFareConfig';
import { FareForm } from './FareForm';

export function FareSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const configQuery = useFareConfig();

  return (
    <OperatorPage title={t('operator.pages.FareSettings')}>
      {configQuery.data ? (
        <FareForm config={configQuery.data} />
      ) : (
        <QueryFallback query={configQuery} />
      )}
    </OperatorPage>
  );
}
