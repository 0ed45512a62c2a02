import type { FleetPosition } from '@adey/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Flex';
import { AlertMarker, DotLayer, MapCamera, MapCard, type MapDot } from '../../../components/Map';
import { useOpenIncidents } from '../../../hooks/useIncidents';
import { useFleet } from '../../../hooks/useOperatorTrips';
import { formatInteger } from '../../../i18n';
import { colors, spacing } from '../../../theme';

const CENTRAL_AREA_CORNERS = [
  { lat: 8.965, lng: 38.71 },
  { lat: 9.045, lng: 38.83 },
];
/** Above this car count, full-size dots would cover the map. */
const DENSE_FLEET_SIZE = 400;
const DENSE_DOT_RADIUS = 3.5;

function toDots(positions: FleetPosition[], color: string, radius?: number): MapDot[] {
  return positions.map(([lat, lng], index) => ({
    id: `${color}:${index}`,
    lat,
    lng,
    color,
    radius,
  }));
}

export function FleetMap(): ReactElement {
  const { t } = useTranslation();
  const { data: fleet } = useFleet();
  const alertPositions = useOpenIncidents().flatMap(({ urgent, position }) =>
    urgent && position ? [position] : [],
  );
  const carCount = fleet ? fleet.freeCount + fleet.busyCount : 0;
  const dots = useMemo(() => {
    if (!fleet) return [];
    const radius = carCount > DENSE_FLEET_SIZE ? DENSE_DOT_RADIUS : undefined;
    return [
      ...toDots(fleet.free, colors.online, radius),
      ...toDots(fleet.busy, colors.brand, radius),
    ];
  }, [fleet, carCount]);

  return (
    <View>
      <MapCard large>
        <DotLayer dots={dots} />
        {alertPositions.map((position, index) => (
          <AlertMarker key={index} position={position} />
        ))}
        <MapCamera points={[...CENTRAL_AREA_CORNERS, ...alertPositions]} />
      </MapCard>
      <Row wrap gap="xs" style={styles.legend}>
        <Badge tone="success" label={t('operator.live.free')} />
        <Badge tone="brand" label={t('operator.live.busy')} />
        {dots.length < carCount && (
          <Badge
            label={t('operator.live.sampled', {
              shown: formatInteger(dots.length),
              total: formatInteger(carCount),
            })}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: spacing.md,
    pointerEvents: 'none',
  },
});
