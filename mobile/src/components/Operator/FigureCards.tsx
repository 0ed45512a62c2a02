import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FigureCard } from '../FigureCard';
import { Row } from '../Flex';
import { MISSING_VALUE } from './CellContent';

interface FigureCardsProps {
  figures: { label: string; value: string | number | null | undefined; unit?: string }[];
}

export function FigureCards({ figures }: FigureCardsProps): ReactElement {
  return (
    <Row wrap align="stretch">
      {figures.map(({ label, value, unit }) => (
        <FigureCard
          key={label}
          label={label}
          value={value ?? MISSING_VALUE}
          unit={value == null ? undefined : unit}
          style={styles.card}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: 110 },
});
