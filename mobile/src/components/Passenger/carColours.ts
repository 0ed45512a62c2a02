import { i18n } from '../../i18n';
import { matchesTranslation } from './matchesTranslation';

const CAR_COLOURS = [
  'white',
  'black',
  'silver',
  'grey',
  'blue',
  'red',
  'green',
  'yellow',
  'gold',
  'brown',
] as const;

/** A driver types the colour in her own language. A common one is shown in the reader's. */
export function translateCarColour(typedColour: string): string {
  const keys = CAR_COLOURS.map((colour) => `trip.carColours.${colour}` as const);
  const matchingKey = keys.find((key) => matchesTranslation(typedColour, key));
  return matchingKey ? i18n.t(matchingKey) : typedColour;
}
