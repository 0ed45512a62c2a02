import type { FollowState, FollowStatus, Language } from '@adey/core';

/** The text of each element of the follow page, by its id. */
export type FollowLabels = Record<'title' | 'detail' | 'eta' | 'driver' | 'car' | 'plate', string>;

interface FollowTexts {
  titles: Record<FollowStatus | 'expired', (firstName: string) => string>;
  details: Partial<Record<FollowStatus | 'expired', string>>;
  pageTitle: string;
  map: string;
  offline: string;
  callPolice: string;
  callDesk: string;
  formatDriver(firstName: string): string;
  formatEta(minutes: number): string;
  formatPositionAge(minutes: number): string;
}

export const FOLLOW_TEXTS: Record<Language, FollowTexts> = {
  en: {
    titles: {
      searching: (name) => `Finding a driver for ${name}`,
      claimed: (name) => `${name}’s trip is booked`,
      to_pickup: (name) => `${name}’s trip`,
      at_pickup: (name) => `${name}’s trip`,
      in_progress: (name) => `${name} is on the way`,
      arrived: () => 'Arrived',
      cancelled: () => 'This trip did not take place',
      sos: (name) => `${name} needs help`,
      sos_closed: () => 'This SOS is closed',
      expired: () => 'This link is no longer active',
    },
    details: {
      claimed: 'The car appears here when the driver sets off.',
      to_pickup: 'The car is on its way to the pickup.',
      at_pickup: 'The car is at the pickup.',
      in_progress: 'This page updates by itself.',
      arrived: 'The trip has ended.',
      sos: 'Adey’s safety desk has been alerted.',
      sos_closed: 'An Adey operator has dealt with it.',
      expired: 'Ask the person who sent it for a new one.',
    },
    pageTitle: 'Follow a trip · Adey',
    map: 'Map',
    offline: 'No connection. This page may be out of date.',
    callPolice: 'Call police',
    callDesk: 'Call Adey',
    formatDriver: (name) => `Driver: ${name}`,
    formatEta: (minutes) => `${minutes} min`,
    formatPositionAge: (minutes) => `Position from ${minutes} min ago.`,
  },
  am: {
    titles: {
      searching: (name) => `ለ${name} ሹፌር እየተፈለገ ነው`,
      claimed: (name) => `የ${name} ጉዞ ተይዟል`,
      to_pickup: (name) => `የ${name} ጉዞ`,
      at_pickup: (name) => `የ${name} ጉዞ`,
      in_progress: (name) => `${name} በጉዞ ላይ ናቸው`,
      arrived: () => 'ደርሰዋል',
      cancelled: () => 'ይህ ጉዞ አልተካሄደም',
      sos: (name) => `${name} እርዳታ ይፈልጋሉ`,
      sos_closed: () => 'ይህ SOS ተዘግቷል',
      expired: () => 'ይህ ሊንክ ከእንግዲህ አይሠራም',
    },
    details: {
      claimed: 'ሹፌሯ ጉዞ ሲጀምሩ መኪናው እዚህ ይታያል።',
      to_pickup: 'መኪናው ወደ መነሻው እየሄደ ነው።',
      at_pickup: 'መኪናው መነሻው ጋር ደርሷል።',
      in_progress: 'ይህ ገጽ በራሱ ይታደሳል።',
      arrived: 'ጉዞው ተጠናቋል።',
      sos: 'ለአደይ የደህንነት ማዕከል መልዕክት ደርሷል።',
      sos_closed: 'የአደይ ኦፕሬተር ጉዳዩን አስተናግደዋል።',
      expired: 'የላከልዎትን ሰው አዲስ ሊንክ ይጠይቁ።',
    },
    pageTitle: 'ጉዞ ይከታተሉ · አደይ',
    map: 'ካርታ',
    offline: 'ግንኙነት የለም። ይህ ገጽ የቆየ ሊሆን ይችላል።',
    callPolice: 'ለፖሊስ ይደውሉ',
    callDesk: 'ለአደይ ይደውሉ',
    formatDriver: (name) => `ሹፌር፦ ${name}`,
    formatEta: (minutes) => `${minutes} ደቂቃ`,
    formatPositionAge: (minutes) => `ቦታው ከ${minutes} ደቂቃ በፊት የነበረ ነው።`,
  },
};

/** `state` is null for an expired link. */
export function getFollowLabels(state: FollowState | null, language: Language): FollowLabels {
  const texts = FOLLOW_TEXTS[language];
  const { status = 'expired', firstName = '', driver, position, etaMin } = state ?? {};
  const positionAgeMinutes = Math.floor((position?.ageSeconds ?? 0) / 60);
  return {
    title: texts.titles[status](firstName),
    detail:
      positionAgeMinutes > 0
        ? texts.formatPositionAge(positionAgeMinutes)
        : (texts.details[status] ?? ''),
    eta: etaMin ? texts.formatEta(etaMin) : '',
    driver: driver ? texts.formatDriver(driver.firstName) : '',
    car: driver?.car ?? '',
    plate: driver?.plate ?? '',
  };
}
