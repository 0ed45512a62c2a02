import type { TripDriver } from '@adey/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Divider } from '../Card';
import { Column, Row } from '../Flex';
import { RatingLabel } from '../RatingLabel';
import { Plate } from '../Trip';
import { translateCarColour } from './carColours';

interface DriverDetailsProps {
  driver: TripDriver;
}

export function DriverDetails({ driver }: DriverDetailsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Row>
        <Avatar name={driver.name} photoUrl={driver.photoUrl} size={60} highlighted />
        <Column flex={1} gap="xxs">
          <AppText variant="button">{driver.name}</AppText>
          <View style={styles.credentials}>
            <RatingLabel rating={driver.rating} />
            <Row gap="xs" style={styles.shrinkable}>
              <CircleCheck size={14} color={colors.online} />
              <AppText variant="caption" color="textMuted" style={styles.shrinkable}>
                {t('passenger.trip.documentsChecked')}
              </AppText>
            </Row>
          </View>
        </Column>
      </Row>
      <Divider />
      <Row wrap gap="sm">
        <View style={styles.car}>
          <AppText variant="strong">{`${driver.carMake} ${driver.carModel}`}</AppText>
          <AppText variant="caption" color="textMuted">
            {translateCarColour(driver.carColour)}
          </AppText>
        </View>
        <Plate plate={driver.plate} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  credentials: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  car: { flexGrow: 1, flexBasis: 64 },
  shrinkable: { flexShrink: 1 },
});
