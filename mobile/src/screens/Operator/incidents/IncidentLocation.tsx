import { filterTrack, formatCoordinates, type IncidentDetail } from '@adey/core';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Flex';
import { ListRow } from '../../../components/ListRow';
import {
  AlertMarker,
  DestinationMarker,
  MapCamera,
  MapCard,
  PickupMarker,
  TrackLine,
} from '../../../components/Map';
import { Panel } from '../../../components/Operator/Panel';
import { IncidentAge } from '../../../components/Safety/IncidentAge';
import { formatIncidentPlace } from '../../../components/Safety/incidentFormat';
import { useStopFormat } from '../../../hooks/useStopFormat';
import { useOperatorNavigation } from '../routes';

interface IncidentLocationProps {
  incident: IncidentDetail;
}

export function IncidentLocation({ incident }: IncidentLocationProps): ReactElement {
  const { t } = useTranslation();
  const { formatRoute } = useStopFormat();
  const navigation = useOperatorNavigation();
  const { trip, tripId, position, positionAt } = incident;
  const track = useMemo(() => filterTrack(incident.track), [incident.track]);
  const points = [position, trip?.pickup, trip?.destination, ...track].filter(
    (point) => point != null,
  );

  return (
    <Panel
      title={formatIncidentPlace(incident) || t(trip ? 'incidents.trip' : 'incidents.noPosition')}
    >
      {position && (
        <Row wrap justify="space-between">
          <AppText variant="caption" selectable>
            {formatCoordinates(position)}
          </AppText>
          {positionAt && <IncidentAge time={positionAt} />}
        </Row>
      )}
      {points.length > 0 && (
        <MapCard>
          <MapCamera points={points} />
          {track.length > 1 && <TrackLine points={track} />}
          {trip && <PickupMarker position={trip.pickup} />}
          {trip && <DestinationMarker position={trip.destination} />}
          {position && <AlertMarker position={position} />}
        </MapCard>
      )}
      {trip && tripId && (
        <ListRow
          variant="plain"
          icon={Route}
          title={formatRoute(trip)}
          subtitle={t(`trip.status.${trip.status}`)}
          onPress={() => navigation.navigate('OperatorTrip', { tripId })}
        />
      )}
    </Panel>
  );
}
