import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OperatorPage } from '../../../components/Operator/OperatorPage';
import { QueryFallback } from '../../../components/States';
import { useOperatorPlace } from '../../../hooks/useOperatorPlaces';
import type { OperatorScreenProps } from '../routes';
import { PlaceForm } from './PlaceForm';

/** Corrects the place with `placeId`, or without that parameter adds one. */
export function PlaceEditorScreen({
  route,
  navigation,
}: OperatorScreenProps<'PlaceEditor'>): ReactElement {
  const { t } = useTranslation();
  const placeId = route.params?.placeId;
  const query = useOperatorPlace(placeId);
  const returnToList = useCallback(
    () => navigation.popTo('Places', undefined, { merge: true }),
    [navigation],
  );

  return (
    <OperatorPage title={t(placeId ? 'places.form.editTitle' : 'places.add')} onBack={returnToList}>
      {placeId && !query.data ? (
        <QueryFallback query={query} />
      ) : (
        <PlaceForm key={placeId} initialPlace={query.data} onDone={returnToList} />
      )}
    </OperatorPage>
  );
}
