import type { Language } from '../account/types';
import type { CalendarName } from './calendars';

export const MONTH_NAMES: Record<CalendarName, Record<Language, string[]>> = {
  gregorian: {
    en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    am: 'ጃንዩወሪ ፌብሩወሪ ማርች ኤፕሪል ሜይ ጁን ጁላይ ኦገስት ሴፕቴምበር ኦክቶበር ኖቬምበር ዲሴምበር'.split(' '),
  },
  ethiopian: {
    en: 'Meskerem Tikimt Hidar Tahsas Tir Yekatit Megabit Miazia Ginbot Sene Hamle Nehase Pagume'.split(
      ' ',
    ),
    am: 'መስከረም ጥቅምት ኅዳር ታኅሣሥ ጥር የካቲት መጋቢት ሚያዝያ ግንቦት ሰኔ ሐምሌ ነሐሴ ጳጉሜ'.split(' '),
  },
};

/** Sunday first. */
export const WEEKDAY_NAMES: Record<Language, string[]> = {
  en: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
  am: 'እሑድ ሰኞ ማክሰኞ ረቡዕ ሐሙስ ዓርብ ቅዳሜ'.split(' '),
};

/** One name for each six hours, starting at midnight. */
export const DAY_PERIOD_NAMES: Record<Language, string[]> = {
  en: ['at night', 'morning', 'afternoon', 'evening'],
  am: ['ሌሊት', 'ጠዋት', 'ቀን', 'ምሽት'],
};
