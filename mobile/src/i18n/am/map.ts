import type { map as english } from '../en/map';

export const map: typeof english = {
  label: 'ካርታ',
  recenter: 'ካርታውን ወደ መሃል ይመልሱ',
  kinds: {
    neighbourhood: 'ሰፈር',
    square: 'አደባባይ',
    rail_station: 'ባቡር ጣቢያ',
    bus_station: 'መናኸሪያ',
    airport: 'አየር ማረፊያ',
    hospital: 'ሆስፒታል',
    university: 'ዩኒቨርሲቲ',
    school: 'ትምህርት ቤት',
    hotel: 'ሆቴል',
    mall: 'የገበያ ማዕከል',
    market: 'ገበያ',
    church: 'ቤተ ክርስቲያን',
    mosque: 'መስጊድ',
    condominium: 'ኮንዶሚኒየም',
    embassy: 'ኤምባሲ',
    office: 'መሥሪያ ቤት',
    bank: 'ባንክ',
    landmark: 'ታዋቂ ቦታ',
    town: 'ከተማ',
    other: 'ቦታ',
  },
};
