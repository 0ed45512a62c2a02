import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';
import { matchesTranslation } from './matchesTranslation';

export const SUGGESTED_LABELS = [
  { key: 'passenger.favourites.suggestions.home', icon: House },
  { key: 'passenger.favourites.suggestions.work', icon: Briefcase },
] as const;

/** A suggested label, in either language, has its own icon. */
export function getFavouriteIcon(label: string): LucideIcon {
  const suggestion = SUGGESTED_LABELS.find(({ key }) => matchesTranslation(label, key));
  return suggestion?.icon ?? Star;
}
