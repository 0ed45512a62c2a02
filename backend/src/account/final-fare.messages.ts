import type { Language } from '@adey/core';
import type { MailMessage } from '../common/adapters';

export function getFinalFareMessage(language: Language, fare: number): Omit<MailMessage, 'to'> {
  return language === 'am'
    ? { subject: 'የአደይ ጉዞዎ ክፍያ', text: `አደይ፦ ጉዞዎ ተጠናቋል። ክፍያው ${fare} ብር ነው።` }
    : { subject: 'Your Adey fare', text: `Adey: your trip has ended. The fare is ${fare} birr.` };
}
