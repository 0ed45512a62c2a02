import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'ቅንብሮች',
  language: 'ቋንቋ',
  profile: {
    title: 'የግል መረጃ',
    signedInAs: 'የሚገቡት በ{{contact}} ነው',
    saved: 'መረጃዎ ተቀምጧል።',
    photo: 'የመገለጫ ፎቶ',
    photoHint: 'ፊትዎን በግልጽ የሚያሳይ ፎቶ',
    savingPhoto: 'ፎቶዎ እየተቀመጠ ነው…',
  },
  review: {
    title: 'ይህ አዲስ ማረጋገጫ ያስፈልገዋል',
    message: 'ተሳፋሪዎች የሚለዩዎት በስምዎና በፎቶዎ ነው። ኦፕሬተር ለውጡን እስኪያረጋግጥ ድረስ መስመር ላይ መሆን አይችሉም።',
    confirm: 'ለማረጋገጫ ይላኩ',
  },
  about: {
    title: 'ስለ አደይ',
    privacy: 'የግላዊነት መመሪያ',
    version: 'ስሪት {{version}}',
  },
  credits: {
    title: 'የመረጃ ምንጮች',
    openStreetMap: 'ቦታዎች፣ መንገዶችና የከተማዋ ወሰን፤ በክፍት የመረጃ ቋት ፈቃድ (ODbL)',
    mapbox: 'የካርታ ምስሎች',
    fonts: 'ቅርጸ ቁምፊዎች፤ በSIL ክፍት ፈቃድ',
  },
  account: 'መለያ',
  signOut: {
    action: 'ይውጡ',
    title: 'ከአደይ መውጣት ይፈልጋሉ?',
    message: 'እንደገና ለመግባት አዲስ ኮድ ያስፈልግዎታል።',
    tripMessage: 'ያልተዘጋ ጉዞ አለዎት። መውጣት ጉዞውን አይሰርዘውም።',
  },
  deleteAccount: {
    action: 'መለያዎን ያጥፉ',
    title: 'መለያዎን ማጥፋት ይፈልጋሉ?',
    message: 'ስምዎ፣ ስልክ ቁጥርዎ፣ ፎቶዎችዎና ተወዳጅ ቦታዎችዎ ይጠፋሉ፤ የቀጠሮ ጉዞዎችዎም ይሰረዛሉ። ይህን መመለስ አይቻልም።',
    confirm: 'እስከመጨረሻው ያጥፉ',
  },
};
