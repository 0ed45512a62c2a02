import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  signIn: {
    tagline: 'በመላው አዲስ አበባ የታክሲ አገልግሎት።\nሁሉም ሹፌሮቻችን ሴቶች ናቸው።',
    contact: 'ስልክ ቁጥር ወይም ኢሜይል',
    submit: 'ኮድ ይላኩልኝ',
    hint: 'የይለፍ ቃል አያስፈልግም። ባለ ስድስት አሃዝ ኮድ እንልካለን።',
    emailOnlyHint: 'ኤስኤምኤስ ስለማይሠራ ኮዱን በኢሜይል እንልካለን።',
  },
  code: {
    title: 'ኮዱን ያስገቡ',
    sentTo: 'ወደ {{contact}} ኮድ ልከናል። የሚያገለግለው ለ5 ደቂቃ ነው።',
    label: 'ባለ ስድስት አሃዝ ኮድ',
    incomplete: 'ኮዱ ስድስት አሃዞች አሉት።',
    resend: 'አዲስ ኮድ ይላኩልኝ',
    resendIn: 'አዲስ ኮድ ከ{{seconds}} ሰከንድ በኋላ',
    resent: 'አዲስ ኮድ ልከናል።',
  },
  signUp: {
    title: 'እንኳን ደህና መጡ',
    role: 'አደይን እንዴት ይጠቀማሉ?',
    roleHint: 'ይህ ምርጫ በኋላ አይቀየርም።',
    roleRequired: 'ተሳፋሪ ወይም ሹፌር ይምረጡ።',
    passenger: 'አሁን ወይም በቀጠሮ ጉዞ ይዘዙ',
    driver: 'መንጃ ፈቃድና መኪና ላላቸው ሴቶች',
    submit: 'መለያ ይክፈቱ',
  },
  profile: {
    name: 'ሙሉ ስም',
    phone: 'ስልክ ቁጥር',
    phoneHint: 'እንዲደወልልዎ በጉዞ ጊዜ ብቻ ይታያል።',
  },
  blocked: {
    title: 'መለያዎ ታግዷል',
    message: 'ለጊዜው በአደይ ማዘዝም ሆነ ማሽከርከር አይችሉም። ስህተት ነው ብለው ካሰቡ የአደይ ኦፕሬተሮችን ያነጋግሩ።',
    callDesk: 'ለኦፕሬተር ይደውሉ',
    leave: 'ወደ መግቢያ ይመለሱ',
  },
};
