import type { time as english } from '../en/time';

export const time: typeof english = {
  today: 'ዛሬ',
  tomorrow: 'ነገ',
  yesterday: 'ትናንት',
  namedDay: '{{name}}፣ {{date}}',
  now: 'አሁን',
  future: 'ከ{{duration}} በኋላ',
  past: 'ከ{{duration}} በፊት',
  hours: '{{value}} ሰዓት',
  days_one: '{{count}} ቀን',
  days_other: '{{count}} ቀን',
  pickupDetail: 'በፈረንጅ ሰዓት {{clock}} · {{timeUntil}}',
  pickupTime: 'የመነሻ ሰዓት',
  pickupTimeInAddis: 'የመነሻ ሰዓት፣ በፈረንጅ አቆጣጠር',
  calendar: 'የቀን አቆጣጠር',
  calendars: { gregorian: 'እ.ኤ.አ.', ethiopian: 'ዓ.ም.' },
  dateParts: { day: 'ቀን', month: 'ወር', year: 'ዓመት' },
  bothCalendars: '{{ethiopian}} ዓ.ም. · እ.ኤ.አ. {{gregorian}}',
};
