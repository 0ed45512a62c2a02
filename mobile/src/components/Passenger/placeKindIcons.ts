import type { PlaceKind } from '@adey/core';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import BusFront from 'lucide-react-native/icons/bus-front';
import Church from 'lucide-react-native/icons/church';
import Flag from 'lucide-react-native/icons/flag';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Milestone from 'lucide-react-native/icons/milestone';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plane from 'lucide-react-native/icons/plane';
import School from 'lucide-react-native/icons/school';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import Store from 'lucide-react-native/icons/store';
import TramFront from 'lucide-react-native/icons/tram-front';

export const PLACE_KIND_ICONS: Record<PlaceKind, LucideIcon> = {
  neighbourhood: MapPinned,
  square: Signpost,
  rail_station: TramFront,
  bus_station: BusFront,
  airport: Plane,
  hospital: Hospital,
  university: GraduationCap,
  school: School,
  hotel: BedDouble,
  mall: ShoppingBag,
  market: Store,
  church: Church,
  mosque: MoonStar,
  condominium: Building,
  embassy: Flag,
  office: Briefcase,
  bank: Banknote,
  landmark: Landmark,
  town: Milestone,
  other: MapPin,
};
