import type { trip as english } from '../en/trip';

export const trip: typeof english = {
  stops: { pickup: 'መነሻ', destination: 'መድረሻ' },
  route: 'ከ{{from}} ወደ {{to}}',
  addressRemoved: 'አድራሻው ተሰርዟል',
  status: {
    searching: 'በፍለጋ ላይ',
    scheduled: 'ቀጠሮ ተይዟል',
    assigned: 'ሹፌር ተመድቧል',
    arriving: 'በመምጣት ላይ',
    arrived: 'ደርሰዋል',
    in_progress: 'በጉዞ ላይ',
    completed: 'ተጠናቋል',
    cancelled: 'ተሰርዟል',
    no_driver: 'ሹፌር አልተገኘም',
  },
  carColours: {
    white: 'ነጭ',
    black: 'ጥቁር',
    silver: 'ብርማ',
    grey: 'ግራጫ',
    blue: 'ሰማያዊ',
    red: 'ቀይ',
    green: 'አረንጓዴ',
    yellow: 'ቢጫ',
    gold: 'ወርቃማ',
    brown: 'ቡናማ',
  },
  fare: {
    base: 'መነሻ ክፍያ',
    minimum: 'ለዝቅተኛው ክፍያ ማሟያ',
    correction: 'በኦፕሬተር የተስተካከለ',
    total: 'ድምር',
  },
  rating: {
    question: '{{name}} እንዴት ነበሩ?',
    questionWithoutName: 'ጉዞው እንዴት ነበር?',
    privacy: 'እርሳቸው የሚያዩት አማካያቸውን ብቻ ነው።',
    comment: 'አስተያየት (ከፈለጉ)',
    skip: 'ደረጃ ሳይሰጡ ይቀጥሉ',
  },
};
