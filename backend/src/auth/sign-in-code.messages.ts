import { CODE_LIFETIME_MS, MINUTE_MS, type Language } from '@adey/core';
import type { MailMessage } from '../common/adapters';

const LIFETIME_MINUTES = CODE_LIFETIME_MS / MINUTE_MS;

/** Each text fits one 70-character UCS-2 SMS. */
export function getCodeMessage(language: Language, code: string): Omit<MailMessage, 'to'> {
  return {
    am: {
      subject: 'የአደይ መግቢያ ኮድዎ',
      text: `የአደይ መግቢያ ኮድዎ ${code} ነው። ለ${LIFETIME_MINUTES} ደቂቃ ያገለግላል። ለማንም አይንገሩ።`,
    },
    en: {
      subject: 'Your Adey sign-in code',
      text: `Your Adey code is ${code}. It lasts ${LIFETIME_MINUTES} minutes. Do not share it.`,
    },
  }[language];
}
