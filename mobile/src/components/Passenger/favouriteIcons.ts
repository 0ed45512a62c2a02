import { LANGUAGES } from '@adey/core';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';
import { i18n } from '../../i18n';

export const SUGGESTED_LABELS = [
  { key: 'passenger.favourites.suggestions.home', icon: House },
  { key: 'passenger.favourites.suggestions.work', icon: Briefcase },
] as const;

/** A suggested label, in either language, has its own icon. */
export function getFavouriteIcon(label: string): LucideIcon {
  const suggestion = SUGGESTED_LABELS.find(({ key }) =>
    LANGUAGES.some(
      (language) => i18n.t(key, { lng: language }).toLowerCase() === label.toLowerCase(),
    ),
  );
  return suggestion?.icon ?? Star;
}
