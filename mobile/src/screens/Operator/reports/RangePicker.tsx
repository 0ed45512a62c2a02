import type { DayRange } from '@adey/core';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Flex';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { RangeDialog } from './RangeDialog';
import { getPresetRange, RANGE_PRESETS } from './reportRange';

interface RangePickerProps {
  range: DayRange;
  now: Date;
  onChange: (range: DayRange) => void;
}

export function RangePicker({ range, now, onChange }: RangePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useTimeFormat();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const lastDay = formatDay(range.to, { withYear: true });
  const rangeText = range.from === range.to ? lastDay : `${formatDay(range.from)} – ${lastDay}`;

  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={t('reports.range.title')}>
      {RANGE_PRESETS.map((preset) => {
        const presetRange = getPresetRange(preset, now);
        return (
          <Chip
            key={preset}
            label={t(`reports.range.presets.${preset}`)}
            selected={presetRange.from === range.from && presetRange.to === range.to}
            onPress={() => onChange(presetRange)}
          />
        );
      })}
      <Chip
        icon={CalendarRange}
        label={rangeText}
        aria-label={`${t('reports.range.title')}: ${rangeText}`}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <RangeDialog range={range} onChange={onChange} onClose={() => setIsDialogOpen(false)} />
      )}
    </Row>
  );
}
