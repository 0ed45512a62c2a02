import {
  addMs,
  getAddisDayStart,
  HOUR_MS,
  HOURS_PER_DAY,
  type IsoDay,
  type NoDriverCell,
} from '@adey/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Flex';
import { DotLayer, MapCamera, MapCard, type MapDot } from '../../../components/Map';
import { Columns } from '../../../components/Operator/Columns';
import { FilterChips } from '../../../components/Operator/FilterChips';
import { Panel } from '../../../components/Operator/Panel';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatInteger, useLanguage } from '../../../i18n';
import { colors } from '../../../theme';
import {
  countByArea,
  countByCell,
  countInHour,
  DAY_PERIODS,
  isHourInPeriod,
  type CellCount,
  type DayPeriod,
} from './noDriverCounts';
import { StackedBarChart, type StackedBar } from './StackedBarChart';

interface NoDriverPanelProps {
  cells: NoDriverCell[];
}

const LISTED_AREA_COUNT = 5;
const MIN_DOT_RADIUS = 5;
const MAX_DOT_RADIUS = 18;
/** Only its hours are shown. */
const ANY_DAY: IsoDay = '2020-01-01';

/** The area of a dot is proportional to its count. */
function createDots(cells: CellCount[]): MapDot[] {
  const maxCount = Math.max(...cells.map(({ count }) => count));
  return cells.map(({ lat, lng, count }) => ({
    id: `${lat},${lng}`,
    lat,
    lng,
    color: colors.danger,
    opacity: 0.6,
    radius: Math.max(MIN_DOT_RADIUS, MAX_DOT_RADIUS * Math.sqrt(count / maxCount)),
  }));
}

export function NoDriverPanel({ cells }: NoDriverPanelProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatClock } = useTimeFormat();
  const [period, setPeriod] = useState<DayPeriod>('allDay');
  const cellCounts = countByCell(cells, period);
  const topAreas = countByArea(cellCounts, language).slice(0, LISTED_AREA_COUNT);

  function createHourBar(hour: number): StackedBar {
    const label = formatClock(addMs(getAddisDayStart(ANY_DAY), hour * HOUR_MS));
    const value = countInHour(cells, hour);
    const color = isHourInPeriod(hour, period) ? 'danger' : 'control';
    return { label, description: `${label}, ${value}`, segments: [{ color, value }] };
  }

  if (cells.length === 0) {
    return (
      <Panel title={t('reports.noDriver.title')}>
        <AppText color="textMuted">{t('reports.noDriver.empty')}</AppText>
      </Panel>
    );
  }
  return (
    <Panel title={t('reports.noDriver.title')}>
      <FilterChips
        label={t('reports.noDriver.period')}
        options={DAY_PERIODS.map((value) => ({
          value,
          label: t(`reports.noDriver.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <Columns weights={[3, 2]}>
        <MapCard large>
          <MapCamera points={cells} />
          <DotLayer dots={createDots(cellCounts)} />
        </MapCard>
        <Column>
          <StackedBarChart
            bars={Array.from({ length: HOURS_PER_DAY }, (_, hour) => createHourBar(hour))}
          />
          <AppText variant="label">
            {t(cellCounts.length > 0 ? 'reports.noDriver.areas' : 'reports.noDriver.emptyPeriod')}
          </AppText>
          {topAreas.map(([area, count]) => (
            <Row key={area} justify="space-between">
              <AppText variant="caption" color="textMuted">
                {area}
              </AppText>
              <AppText variant="label">{formatInteger(count)}</AppText>
            </Row>
          ))}
        </Column>
      </Columns>
    </Panel>
  );
}
