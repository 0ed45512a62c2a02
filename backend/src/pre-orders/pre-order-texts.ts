import type { Language } from '@adey/core';

export type NoticeKind = 'claimed' | 'unclaimed' | 'released' | 'noDriver';

interface NoticeValues {
  time: string;
  driverName: string;
  plate: string;
}

export const NOTICE_SUBJECTS: Record<Language, string> = {
  en: 'Your Adey pre-order',
  am: 'የአደይ የቀጠሮ ጉዞዎ',
};

export const NOTICE_TEXTS: Record<
  Language,
  Record<NoticeKind, (values: NoticeValues) => string>
> = {
  en: {
    claimed: ({ time, driverName, plate }) =>
      `Adey: ${driverName} (plate ${plate}) will pick you up on ${time}.`,
    unclaimed: ({ time }) =>
      `Adey: no driver has taken your trip on ${time} yet. We will keep looking and tell you if we find none.`,
    released: ({ time }) =>
      `Adey: your driver can no longer take your trip on ${time}. We are looking for another.`,
    noDriver: ({ time }) =>
      `Adey: we are sorry, we found no driver for your trip on ${time}. No car is coming. Please book again.`,
  },
  am: {
    claimed: ({ time, driverName, plate }) =>
      `አደይ፦ ${driverName} (ሰሌዳ ${plate}) ${time} ላይ ይወስዱዎታል።`,
    unclaimed: ({ time }) =>
      `አደይ፦ የ${time} ጉዞዎን እስካሁን ሹፌር አልያዘውም። መፈለጋችንን እንቀጥላለን፤ ካላገኘን እናሳውቅዎታለን።`,
    released: ({ time }) => `አደይ፦ ሹፌርዎ ለ${time} ጉዞዎ መምጣት አይችሉም። ሌላ ሹፌር እየፈለግን ነው።`,
    noDriver: ({ time }) => `አደይ፦ ይቅርታ፣ ለ${time} ጉዞዎ ሹፌር አላገኘንም። መኪና አይመጣም። እባክዎ እንደገና ይዘዙ።`,
  },
};
