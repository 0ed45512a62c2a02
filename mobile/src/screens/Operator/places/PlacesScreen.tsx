import type { OperatorPlace } from '@adey/core';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { DotLayer, MapCamera, MapCard } from '../../../components/Map';
import { SearchField } from '../../../components/Operator/SearchField';
import type { TableColumn } from '../../../components/Operator/tableColumns';
import { TablePage } from '../../../components/Operator/TablePage';
import { useOperatorPlaces } from '../../../hooks/useOperatorPlaces';
import { useLanguage } from '../../../i18n';
import { colors } from '../../../theme';
import type { OperatorScreenProps } from '../routes';
import { ImportDialog } from './ImportDialog';
import { createPlaceColumns } from './placeColumns';

function SourceBadge({ place }: { place: OperatorPlace }): ReactElement {
  const { t } = useTranslation();
  if (!place.bundled) return <Badge tone="success" label={t('places.sources.added')} />;
  if (place.revision > 0) return <Badge tone="info" label={t('places.sources.corrected')} />;
  return <Badge tone="neutral" label={t('places.sources.bundled')} />;
}

export function PlacesScreen({ route, navigation }: OperatorScreenProps<'Places'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const searchText = route.params?.q ?? '';
  const query = useOperatorPlaces(searchText);
  const [isImportOpen, setIsImportOpen] = useState(false);
  const openEditor = (placeId?: string): void => navigation.navigate('PlaceEditor', { placeId });

  const places = query.items;
  const dots = useMemo(
    () => places.map(({ id, lat, lng }) => ({ id, lat, lng, color: colors.brand })),
    [places],
  );
  const columns: TableColumn<OperatorPlace>[] = [
    ...createPlaceColumns(t),
    {
      title: t('places.area'),
      flex: 1.5,
      renderCell: (place) => (language === 'am' ? place.areaAm : place.area),
    },
    { title: t('places.source'), renderCell: (place) => <SourceBadge place={place} /> },
  ];

  return (
    <>
      <TablePage
        title={t('places.title')}
        actions={
          <>
            <Button
              variant="secondary"
              size="small"
              icon={FileUp}
              label={t('places.import.open')}
              onPress={() => setIsImportOpen(true)}
            />
            <Button
              size="small"
              icon={MapPinPlus}
              label={t('places.add')}
              onPress={() => openEditor()}
            />
          </>
        }
        header={
          <>
            <SearchField
              label={t('places.search')}
              value={searchText}
              onChange={(text) => navigation.setParams({ q: text || undefined })}
            />
            <MapCard large>
              <MapCamera points={searchText ? places : []} fitKey={searchText} />
              <DotLayer dots={dots} onDotPress={openEditor} />
            </MapCard>
            <AppText variant="small" color="textMuted">
              {t('places.hint')}
            </AppText>
          </>
        }
        query={query}
        columns={columns}
        onRowPress={(place) => openEditor(place.id)}
        emptyIcon={MapPinOff}
        emptyTitle={t('places.emptyTitle')}
        emptyMessage={t('places.emptyMessage')}
      />
      {isImportOpen && <ImportDialog onClose={() => setIsImportOpen(false)} />}
    </>
  );
}
