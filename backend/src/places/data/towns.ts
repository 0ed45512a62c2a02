// Positions © OpenStreetMap contributors, ODbL 1.0. Names are model-labelled.
import type { PlaceGroup } from './place-group';

export const TOWNS: PlaceGroup[] = [
  {
    kind: 'town',
    prominence: 'famous',
    rows: [
      ['Adama', 'አዳማ', 8.541, 39.2706, 'oromia', 'Nazret'],
      ['Bishoftu', 'ቢሾፍቱ', 8.75, 38.9817, 'oromia', 'Debre Zeit'],
      ['Burayu', 'ቡራዩ', 9.036, 38.6608, 'oromia'],
      ['Legetafo', 'ለገጣፎ', 9.0665, 38.8882, 'oromia'],
      ['Sebeta', 'ሰበታ', 8.9123, 38.624, 'oromia'],
      ['Sululta', 'ሱሉልታ', 9.1813, 38.7594, 'oromia'],
    ],
  },
  {
    kind: 'town',
    prominence: 'known',
    rows: [
      ['Addis Alem', 'አዲስ ዓለም', 9.0466, 38.4124, 'oromia'],
      ['Aleltu', 'አሌልቱ', 9.1976, 39.1523, 'oromia'],
      ['Alem Gena', 'ዓለም ገና', 8.9355, 38.6613, 'oromia'],
      ['Chancho', 'ጫንጮ', 9.3039, 38.7514, 'oromia'],
      ['Dukem', 'ዱከም', 8.7945, 38.9002, 'oromia'],
      ['Gefersa', 'ገፈርሳ', 9.0548, 38.646, 'oromia'],
      ['Gelan', 'ገላን', 8.8293, 38.8586, 'oromia'],
      ['Holeta', 'ሆለታ', 9.0653, 38.4937, 'oromia'],
      ['Menagesha', 'መናገሻ', 9.0544, 38.5707, 'oromia'],
      ['Mojo', 'ሞጆ', 8.587, 39.125, 'oromia'],
      ['Sendafa', 'ሰንዳፋ', 9.1559, 39.0238, 'oromia'],
      ['Tefki', 'ተፍኪ', 8.8479, 38.4993, 'oromia'],
    ],
  },
];
