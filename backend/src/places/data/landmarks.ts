// Positions © OpenStreetMap contributors, ODbL 1.0. Names are model-labelled.
import type { PlaceGroup } from './place-group';

export const LANDMARKS: PlaceGroup[] = [
  {
    kind: 'square',
    prominence: 'famous',
    rows: [['Meskel Square', 'መስቀል አደባባይ', 9.0106, 38.7615, 'kirkos', 'Abiyot Square']],
  },
  {
    kind: 'square',
    prominence: 'known',
    rows: [
      ['Aba Kiros Square', 'አባ ኪሮስ አደባባይ', 9.0568, 38.8786, 'yeka', 'Tafo Square'],
      ['Abado G7 Square', 'አባዶ ጂ7 አደባባይ', 9.0665, 38.8649, 'yeka'],
      ['Abune Petros Square', 'አቡነ ጴጥሮስ አደባባይ', 9.0359, 38.7493, 'arada'],
      ['Arat Menta Square', 'አራት መንታ አደባባይ', 9.0521, 38.7089, 'kolfeKeranio'],
      ['Aware Square', 'አዋሬ አደባባይ', 9.027, 38.7754, 'yeka', 'Leipzig Square'],
      ['Ayat Square', 'አያት አደባባይ', 9.0214, 38.8758, 'yeka'],
      ['Bethel Square', 'ቤቴል አደባባይ', 9.0037, 38.6941, 'kolfeKeranio'],
      ['De Gaulle Square', 'ደጎል አደባባይ', 9.0326, 38.754, 'arada'],
      ['Diaspora Square', 'ዲያስፖራ አደባባይ', 9.0215, 38.8013, 'yeka'],
      ['German Square', 'ጀርመን አደባባይ', 8.9644, 38.7327, 'nifasSilkLafto'],
      ['Goro Square', 'ጎሮ አደባባይ', 8.9901, 38.8299, 'bole'],
      ['Haile Garment Square', 'ኃይሌ ጋርመንት አደባባይ', 8.9372, 38.7345, 'nifasSilkLafto'],
      ['Jemo Michael Square', 'ጀሞ ሚካኤል አደባባይ', 8.969, 38.7219, 'nifasSilkLafto'],
      ['Karl Square', 'ካርል አደባባይ', 8.9977, 38.7307, 'lideta'],
      ['Koye Square', 'ኮዬ አደባባይ', 8.8994, 38.815, 'akakiKality'],
      ['Menelik II Square', 'ዳግማዊ ምኒልክ አደባባይ', 9.0358, 38.7524, 'arada', 'Menelik Square'],
      ['Mexico Square', 'ሜክሲኮ አደባባይ', 9.0104, 38.7445, 'kirkos', 'Maychew Square'],
      ['Miyazia 27 Square', 'ሚያዝያ 27 አደባባይ', 9.0326, 38.7634, 'arada', 'Victory Monument'],
      ['Sarbet Square', 'ሳር ቤት አደባባይ', 8.993, 38.7382, 'nifasSilkLafto', 'Pushkin Square'],
      ['Sefera Square', 'ሰፈራ አደባባይ', 8.9249, 38.7342, 'nifasSilkLafto'],
      ['Summit Square', 'ሰሚት አደባባይ', 9.0015, 38.8518, 'bole'],
      ['Tewodros Square', 'ቴዎድሮስ አደባባይ', 9.0271, 38.7516, 'arada', 'Sebastopol'],
      ['Tilahun Gessesse Square', 'ጥላሁን ገሠሠ አደባባይ', 9.0071, 38.7589, 'kirkos'],
      ['Varnero Square', 'ቫርኔሮ አደባባይ', 8.9488, 38.7267, 'nifasSilkLafto'],
      ['Women’s Square', 'ሴቶች አደባባይ', 9.0234, 38.7772, 'yeka'],
      ['Yekatit 12 Square', 'የካቲት 12 አደባባይ', 9.0439, 38.7612, 'arada', 'Martyrs’ Monument'],
    ],
  },
];
