import type { CatalogPlace } from '../catalog-place';
import { CONDOMINIUMS } from './condominiums';
import { EDUCATION } from './education';
import { EMBASSIES } from './embassies';
import { HOSPITALS } from './hospitals';
import { HOTELS } from './hotels';
import { LANDMARKS } from './landmarks';
import { NEIGHBOURHOODS } from './neighbourhoods';
import { OFFICES } from './offices';
import { expandPlaceGroup } from './place-group';
import { SHOPPING } from './shopping';
import { TOWNS } from './towns';
import { TRANSPORT } from './transport';
import { WORSHIP } from './worship';

export const BUNDLED_PLACES: CatalogPlace[] = [
  ...CONDOMINIUMS,
  ...EDUCATION,
  ...EMBASSIES,
  ...HOSPITALS,
  ...HOTELS,
  ...LANDMARKS,
  ...NEIGHBOURHOODS,
  ...OFFICES,
  ...SHOPPING,
  ...TOWNS,
  ...TRANSPORT,
  ...WORSHIP,
].flatMap(expandPlaceGroup);
