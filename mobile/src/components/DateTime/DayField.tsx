import {
  DEFAULT_CALENDARS,
  isIsoDay,
  toDateParts,
  toIsoDay,
  type CalendarName,
  type DateParts,
  type IsoDay,
} from '@adey/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useLanguage } from '../../i18n';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { Column, Row } from '../Flex';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';

interface DayFieldProps {
  label: string;
  /** Empty while the typed date is incomplete or does not exist. */
  value: IsoDay;
  onChange: (value: IsoDay) => void;
  /** An error code or translated text. */
  error?: string;
}

type DayInput = Record<keyof DateParts, string> & { calendar: CalendarName };

const CALENDAR_NAMES = ['gregorian', 'ethiopian'] as const;
const PART_NAMES = ['day', 'month', 'year'] as const;
const PART_LENGTHS = { day: 2, month: 2, year: 4 };

function toDayInput(isoDay: IsoDay, calendar: CalendarName): DayInput {
  if (!isIsoDay(isoDay)) return { calendar, day: '', month: '', year: '' };
  const { day, month, year } = toDateParts(isoDay, calendar);
  return { calendar, day: String(day), month: String(month), year: String(year) };
}

function parseDayInput({ calendar, day, month, year }: DayInput): IsoDay {
  const isoDay = toIsoDay({ day: Number(day), month: Number(month), year: Number(year) }, calendar);
  return isoDay && isIsoDay(isoDay) ? isoDay : '';
}

/** A date typed in the Gregorian or the Ethiopian calendar. */
export function DayField({ label, value, onChange, error }: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useTimeFormat();
  const language = useLanguage();
  const [input, setInput] = useState(() => toDayInput(value, DEFAULT_CALENDARS[language]));
  const [previousValue, setPreviousValue] = useState(value);
  const typedDay = parseDayInput(input);
  const isComplete = input.day && input.month && input.year.length === PART_LENGTHS.year;

  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== typedDay) setInput(toDayInput(value, input.calendar));
  }

  function updateInput(nextInput: DayInput): void {
    setInput(nextInput);
    onChange(parseDayInput(nextInput));
  }

  function switchCalendar(calendar: CalendarName): void {
    updateInput(typedDay ? toDayInput(typedDay, calendar) : { ...input, calendar });
  }

  return (
    <Column gap="sm">
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <SegmentedControl
        label={`${label}: ${t('time.calendar')}`}
        options={CALENDAR_NAMES.map((name) => ({
          value: name,
          label: t(`time.calendars.${name}`),
        }))}
        value={input.calendar}
        onChange={switchCalendar}
      />
      <Row gap="sm">
        {PART_NAMES.map((name) => (
          <TextField
            key={name}
            hideLabel
            label={`${label}: ${t(`time.dateParts.${name}`)}`}
            placeholder={t(`time.dateParts.${name}`)}
            inputMode="numeric"
            maxLength={PART_LENGTHS[name]}
            value={input[name]}
            onChangeText={(text) => updateInput({ ...input, [name]: text.replace(/\D/g, '') })}
            containerStyle={styles.part}
            style={styles.partInput}
          />
        ))}
      </Row>
      {typedDay !== '' && (
        <AppText variant="small" color="textMuted">
          {t('time.bothCalendars', {
            gregorian: formatDay(typedDay, { withYear: true, calendar: 'gregorian' }),
            ethiopian: formatDay(typedDay, { withYear: true, calendar: 'ethiopian' }),
          })}
        </AppText>
      )}
      <FieldError error={isComplete && !typedDay ? 'invalid_date' : error} />
    </Column>
  );
}

const styles = StyleSheet.create({ part: { flex: 1 }, partInput: { paddingRight: 0 } });
