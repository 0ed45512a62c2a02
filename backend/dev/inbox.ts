import { LANGUAGES } from '@adey/core';
import { getCodeMessage } from '../src/auth/sign-in-code.messages';
import type { MailMessage, MailSender, SmsMessage, SmsSender } from '../src/common/adapters';

export interface InboxMessage extends SmsMessage {
  subject?: string;
  /** Present in a sign-in message. */
  code?: string;
}

const MAX_MESSAGES_PER_CONTACT = 200;

function findSignInCode(text: string): string | undefined {
  const digits = /\d{6}/.exec(text)?.[0] ?? '';
  return LANGUAGES.some((language) => getCodeMessage(language, digits).text === text)
    ? digits
    : undefined;
}

/** Stands in for both the SMS gateway and the mail server, and keeps the messages in memory. */
export class Inbox implements MailSender, SmsSender {
  private readonly messagesByContact = new Map<string, InboxMessage[]>();

  async sendSms(message: SmsMessage): Promise<void> {
    this.addMessage(message);
  }

  async sendMail(message: MailMessage): Promise<void> {
    this.addMessage(message);
  }

  /** Newest first. */
  getMessages(contact: string): InboxMessage[] {
    return this.messagesByContact.get(contact) ?? [];
  }

  clearMessages(): void {
    this.messagesByContact.clear();
  }

  private addMessage(message: SmsMessage): void {
    const code = findSignInCode(message.text);
    const messages = [code ? { ...message, code } : message, ...this.getMessages(message.to)];
    this.messagesByContact.set(message.to, messages.slice(0, MAX_MESSAGES_PER_CONTACT));
  }
}
