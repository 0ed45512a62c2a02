import { ADDIS_TIME_ZONE, addMs, PRE_ORDER_MAX_LEAD_MS } from '@adey/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { getServerNow } from '../../api/serverClock';
import { colors, sizes } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { Touchable } from '../Touchable';
import { PickupTime } from './PickupTime';
import type { PickupTimeInputProps } from './types';

interface PickerRange {
  minimumDate: Date;
  maximumDate: Date;
}

function getPickerRange(): PickerRange {
  const now = getServerNow();
  return { minimumDate: now, maximumDate: addMs(now, PRE_ORDER_MAX_LEAD_MS) };
}

/**
 * Android has no combined picker, so the time dialog follows the date dialog. The imperative API
 * is used because the component reopens its dialog at `value` when it re-renders.
 */
function openAndroidPickers(value: Date, onChange: (value: Date) => void): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    timeZoneName: ADDIS_TIME_ZONE,
    ...getPickerRange(),
    onValueChange: (_dateEvent, date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        timeZoneName: ADDIS_TIME_ZONE,
        is24Hour: true,
        onValueChange: (_timeEvent, time) => onChange(time),
      }),
  });
}

export function PickupTimeInput({ value, onChange, invalid }: PickupTimeInputProps): ReactElement {
  const { t } = useTranslation();
  // Set while the iOS picker is open. Holding it in state keeps it constant across re-renders.
  const [iosRange, setIosRange] = useState<PickerRange | null>(null);
  const closeIosPicker = (): void => setIosRange(null);

  function openPicker(): void {
    if (Platform.OS === 'android') openAndroidPickers(value, onChange);
    else setIosRange(getPickerRange());
  }

  return (
    <>
      <Touchable accessibilityHint={t('time.pickupTime')} onPress={openPicker}>
        <Card tone={invalid ? 'danger' : undefined}>
          <PickupTime
            time={value}
            trailing={<ChevronDown size={sizes.icon} color={colors.textMuted} />}
          />
        </Card>
      </Touchable>
      {iosRange && (
        <Dialog title={t('time.pickupTimeInAddis')} onClose={closeIosPicker}>
          <DateTimePicker
            testID="pickup-time-picker"
            mode="datetime"
            display="spinner"
            themeVariant="dark"
            minuteInterval={5}
            timeZoneName={ADDIS_TIME_ZONE}
            value={value}
            onValueChange={(_event, time) => onChange(time)}
            style={styles.picker}
            {...iosRange}
          />
          <PickupTime time={value} />
          <Button label={t('common.done')} onPress={closeIosPicker} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
