import type { ReactElement } from 'react';
import { FigureCard } from '../FigureCard';
import { Row } from '../Flex';
import { MISSING_VALUE } from './CellContent';

interface FigureCardsProps {
  figures: { label: string; value: string | number | null | undefined; unit?: string }[];
}

const MIN_CARD_WIDTH = 110;
const WIDTH_PER_CHARACTER = 22;
const CARD_PADDING_WIDTH = 36;

/** Wide enough that `value` never breaks across lines. The label may. */
function getCardWidth(value: string): number {
  return Math.max(MIN_CARD_WIDTH, CARD_PADDING_WIDTH + value.length * WIDTH_PER_CHARACTER);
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
          style={{ flexBasis: getCardWidth(`${value ?? MISSING_VALUE}`) }}
        />
      ))}
    </Row>
  );
}
