import { useLanguage } from '../src/i18n';

const en = {
  demoAccount: 'Demo account',
  inbox: 'Dev inbox',
  simulatedPosition: 'Simulated position',
  drive: 'Drive there',
  park: 'Park',
  offer: 'New ride request',
  statuses: {
    scheduled: 'Trip scheduled',
    searching: 'Searching for a driver',
    assigned: 'Driver assigned',
    arriving: 'Driver on her way',
    arrived: 'Driver at the pickup',
    in_progress: 'Trip started',
    completed: 'Trip completed',
    cancelled: 'Trip cancelled',
    no_driver: 'No driver found',
  },
};

const am: typeof en = {
  demoAccount: 'የሙከራ መለያ',
  inbox: 'የሙከራ መልእክት ሳጥን',
  simulatedPosition: 'የሙከራ ቦታ',
  drive: 'ወደዚያ ይንዱ',
  park: 'ያቁሙ',
  offer: 'አዲስ የጉዞ ጥያቄ',
  statuses: {
    scheduled: 'ጉዞው በቀጠሮ ተይዟል',
    searching: 'ሹፌር እየተፈለገ ነው',
    assigned: 'ሹፌር ተመድባለች',
    arriving: 'ሹፌሯ እየመጣች ነው',
    arrived: 'ሹፌሯ መነሻው ደርሳለች',
    in_progress: 'ጉዞው ተጀምሯል',
    completed: 'ጉዞው ተጠናቋል',
    cancelled: 'ጉዞው ተሰርዟል',
    no_driver: 'ሹፌር አልተገኘም',
  },
};

/** These strings stay out of src/i18n, so that no release bundle contains them. */
export function useDevStrings(): typeof en {
  return { am, en }[useLanguage()];
}
