import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../../components/Operator/Columns';
import { FigureCards } from '../../../components/Operator/FigureCards';
import { useIsWideScreen } from '../../../hooks/useIsWideScreen';
import { useDeskOverview, useFleet } from '../../../hooks/useOperatorTrips';
import { formatMinutes } from '../../../i18n';
import { AlertList } from './AlertList';
import { FleetMap } from './FleetMap';

function LiveFigures(): ReactElement {
  const { t } = useTranslation();
  const { data: fleet } = useFleet();
  const { data: overview } = useDeskOverview();
  const { medianWaitSeconds, servedShare } = overview?.today ?? {};

  return (
    <FigureCards
      figures={[
        { label: t('operator.live.free'), value: fleet?.freeCount },
        { label: t('operator.live.busy'), value: fleet?.busyCount },
        { label: t('operator.live.searching'), value: overview?.searchingCount },
        {
          label: t('operator.live.medianPickup'),
          value: medianWaitSeconds == null ? null : formatMinutes(medianWaitSeconds / 60),
        },
        {
          label: t('operator.live.served'),
          value: servedShare == null ? null : `${Math.round(servedShare * 100)}%`,
        },
      ]}
    />
  );
}

/** Memoised, so that an update of the trip table does not render the map again. */
export const LiveOverview = memo(function LiveOverview(): ReactElement {
  const isWideScreen = useIsWideScreen();

  return (
    <>
      {!isWideScreen && <AlertList />}
      <LiveFigures />
      <Columns weights={[2, 1]}>
        <FleetMap />
        {isWideScreen && <AlertList />}
      </Columns>
    </>
  );
});
