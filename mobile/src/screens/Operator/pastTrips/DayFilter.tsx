import { addAddisDays, getAddisDay, isIsoDay, MINUTE_MS, type IsoDay } from '@adey/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DayField } from '../../../components/DateTime';
import { Dialog } from '../../../components/Dialog';
import { FilterChips } from '../../../components/Operator/FilterChips';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

interface DayFilterProps {
  day: IsoDay | undefined;
  onChange: (day: IsoDay | undefined) => void;
}

const OTHER_DAY_OPTION = 'other';

export function DayFilter({ day, onChange }: DayFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useTimeFormat();
  const today = getAddisDay(useNow(MINUTE_MS));
  // Null while the dialog is closed.
  const [typedDay, setTypedDay] = useState<IsoDay | null>(null);
  const listedDays = new Set([today, addAddisDays(today, -1)]);
  if (day && isIsoDay(day)) listedDays.add(day);

  return (
    <>
      <FilterChips
        label={t('operator.past.day')}
        options={[
          { value: undefined, label: t('operator.past.anyDay') },
          ...[...listedDays].map((value) => ({ value, label: formatRelativeDay(value) })),
          { value: OTHER_DAY_OPTION, label: t('operator.past.otherDay') },
        ]}
        value={day}
        onChange={(value) => (value === OTHER_DAY_OPTION ? setTypedDay(today) : onChange(value))}
      />
      {typedDay !== null && (
        <Dialog title={t('operator.past.otherDay')} onClose={() => setTypedDay(null)}>
          <DayField label={t('operator.past.day')} value={typedDay} onChange={setTypedDay} />
          <Button
            label={t('operator.past.showDay')}
            disabled={typedDay === ''}
            onPress={() => {
              onChange(typedDay);
              setTypedDay(null);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
