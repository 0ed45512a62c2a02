import type { Language, TripCorrection } from '@adey/core';

export type AnnouncedCorrection = Exclude<TripCorrection, 'review'>;

interface CorrectionFacts {
  /** The pickup time, which identifies the trip to its reader. */
  time: string;
  fare: number | null;
  isDriver: boolean;
}

export const CORRECTION_SUBJECTS: Record<Language, string> = {
  en: 'An operator changed your Adey trip',
  am: 'ኦፕሬተር የአደይ ጉዞዎን ለውጠዋል',
};

/** The operator's reason is left out, because it may concern the other party. */
export const CORRECTION_TEXTS: Record<
  Language,
  Record<AnnouncedCorrection, (facts: CorrectionFacts) => string>
> = {
  en: {
    cancel: ({ time }) => `Adey: an operator cancelled your trip of ${time}.`,
    'return-to-search': ({ time, isDriver }) =>
      isDriver
        ? `Adey: an operator took you off the trip of ${time}. Do not go to the pickup.`
        : `Adey: we are finding another driver for your trip of ${time}.`,
    end: ({ time, fare }) =>
      `Adey: an operator ended your trip of ${time}. The fare is ${fare} birr.`,
    fare: ({ time, fare }) =>
      `Adey: an operator corrected the fare of your trip of ${time} to ${fare} birr.`,
  },
  am: {
    cancel: ({ time }) => `አደይ፦ የ${time} ጉዞዎ በኦፕሬተር ተሰርዟል።`,
    'return-to-search': ({ time, isDriver }) =>
      isDriver
        ? `አደይ፦ ከ${time} ጉዞ በኦፕሬተር ተነስተዋል። ወደ መነሻው አይሂዱ።`
        : `አደይ፦ ለ${time} ጉዞዎ ሌላ ሹፌር እየፈለግን ነው።`,
    end: ({ time, fare }) => `አደይ፦ የ${time} ጉዞዎ በኦፕሬተር ተጠናቋል። ክፍያው ${fare} ብር ነው።`,
    fare: ({ time, fare }) => `አደይ፦ የ${time} ጉዞዎ ክፍያ በኦፕሬተር ወደ ${fare} ብር ተስተካክሏል።`,
  },
};
