import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { ListRow } from '../../../../components/ListRow';
import { spacing, tones } from '../../../../theme';

interface BoardingPinProps {
  pin: string;
}

export function BoardingPin({ pin }: BoardingPinProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      title={t('passenger.booking.pin')}
      subtitle={t('passenger.trip.pinInstruction')}
      style={styles.row}
      trailing={
        <AppText variant="figure" color="brand" style={styles.digits}>
          {pin}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { borderColor: tones.brand.border, backgroundColor: tones.brand.surface },
  digits: { letterSpacing: spacing.xs },
});
