import type { PlaceKind } from '@adey/core';

/** Generic words that people add to a name. Folding also matches each in the other script. */
export const KIND_WORDS: Record<PlaceKind, string[]> = {
  neighbourhood: ['area', 'ሰፈር', 'አካባቢ'],
  square: ['square', 'roundabout', 'አደባባይ'],
  rail_station: ['train station', 'light rail', 'LRT', 'ባቡር ጣቢያ'],
  bus_station: ['bus station', 'terminal', 'መናኸሪያ', 'ፌርማታ'],
  airport: ['airport', 'አየር ማረፊያ'],
  hospital: ['hospital', 'clinic'],
  university: ['university', 'college', 'campus'],
  school: ['school', 'ትምህርት ቤት', 'ት/ቤት'],
  hotel: ['hotel'],
  mall: ['mall', 'building', 'ሕንፃ'],
  market: ['market', 'ገበያ'],
  church: ['church', 'cathedral', 'ቤተክርስቲያን', 'ቤ/ክ'],
  mosque: ['mosque', 'መስጊድ'],
  condominium: ['condominium', 'condo'],
  embassy: ['embassy'],
  office: ['office', 'ቢሮ'],
  bank: ['bank'],
  landmark: [],
  town: ['town'],
  other: [],
};
