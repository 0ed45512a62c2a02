import { isPhoneContact } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { Adapters, type MailMessage } from '../common/adapters';

/** Sends at once, by SMS or mail according to the form of the recipient. */
@Injectable()
export class MessageSenderService {
  constructor(private readonly adapters: Adapters) {}

  canSendTo(contact: string): boolean {
    return !isPhoneContact(contact) || this.adapters.sms !== undefined;
  }

  async sendMessage({ to, subject, text }: MailMessage): Promise<void> {
    if (!isPhoneContact(to)) return this.adapters.mail.sendMail({ to, subject, text });
    if (!this.adapters.sms) throw new Error('No SMS gateway is configured');
    return this.adapters.sms.sendSms({ to, text });
  }
}
