import type { CatalogPlace } from '../catalog-place';
import { CONDOMINIUMS } from './condominiums';
import { LANDMARKS } from './landmarks';
import { NEIGHBOURHOODS } from './neighbourhoods';
import { expandPlaceGroup } from './place-group';
import { SHOPPING } from './shopping';
import { TOWNS } from './towns';
import { TRANSPORT } from './transport';

export const BUNDLED_PLACES: CatalogPlace[] = [
  ...CONDOMINIUMS,
  ...LANDMARKS,
  ...NEIGHBOURHOODS,
  ...SHOPPING,
  ...TOWNS,
  ...TRANSPORT,
].flatMap(expandPlaceGroup);
