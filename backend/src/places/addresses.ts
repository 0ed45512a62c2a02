import type { CatalogPlace, LocalizedText } from './catalog-place';
import { AREAS } from './data/areas';

export const OUTSIDE_CITY: LocalizedText = { en: 'Outside Addis Ababa', am: 'ከአዲስ አበባ ውጭ' };
export const WHOLE_CITY: LocalizedText = { en: 'Addis Ababa', am: 'አዲስ አበባ' };

/** A place that is named in one language shows that name to every reader. */
export function getPlaceName({ name, nameAm }: CatalogPlace): LocalizedText {
  return { en: name || nameAm, am: nameAm || name };
}

/** "Edna Mall, Bole". */
export function formatPlaceAddress(place: CatalogPlace): LocalizedText {
  const name = getPlaceName(place);
  const area = AREAS[place.areaId];
  if (name.en === area.en) return name;
  return { en: `${name.en}, ${area.en}`, am: `${name.am}፣ ${area.am}` };
}

/** "Near Edna Mall, Bole". */
export function formatNearbyAddress({ name, nameAm, areaId }: CatalogPlace): LocalizedText {
  const area = AREAS[areaId];
  return { en: `Near ${name}, ${area.en}`, am: `${nameAm} አጠገብ፣ ${area.am}` };
}

/**
 * An address in the passenger's own words. A reader of the other script gets `description` first,
 * and the passenger's words after it.
 */
export function formatTypedAddress(address: string, description: LocalizedText): LocalizedText {
  const hasLatin = /\p{Script=Latin}/u.test(address);
  const hasEthiopic = /\p{Script=Ethiopic}/u.test(address);
  return {
    en: hasLatin && !hasEthiopic ? address : `${description.en} (${address})`,
    am: hasEthiopic && !hasLatin ? address : `${description.am} (${address})`,
  };
}
