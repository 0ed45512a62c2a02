import type { background as english } from '../en/background';

export const background: typeof english = {
  channels: { offers: 'የጉዞ ጥያቄዎች', trips: 'የጉዞ መረጃ' },
  service: {
    title: 'አደይ እየሠራ ነው',
    driver: 'መስመር ላይ ወይም ጉዞ ላይ ሲሆኑ ያሉበት ቦታ ይላካል።',
    passenger: 'ስክሪኑ ጠፍቶም መረጃ ይደርስዎታል።',
  },
  offer: 'አዲስ የጉዞ ጥያቄ',
  arrived: { title: 'ሹፌርዎ ደርሰዋል', body: 'ሰሌዳውን ያረጋግጡ፦ {{plate}}' },
  noDriver: { title: 'ሹፌር አልተገኘም', body: 'እንደገና ለመሞከር አደይን ይክፈቱ።' },
  cancelled: { title: 'ጉዞው ተሰርዟል', body: 'ዝርዝሩን ለማየት አደይን ይክፈቱ።' },
  released: { title: 'ይህ ጉዞ ከእንግዲህ የእርስዎ አይደለም', body: 'ወደ መነሻው አይሂዱ።' },
  reminder: {
    setOff: 'የቀጠሮ ጉዞዎ ተቃርቧል',
    lastCall: 'የቀጠሮ ጉዞዎን እንዳያጡ አሁኑኑ ያረጋግጡ',
    body: 'መነሻ ሰዓት፦ {{time}}። ሲነሱ «እየመጣሁ ነው» የሚለውን ይጫኑ።',
  },
};
