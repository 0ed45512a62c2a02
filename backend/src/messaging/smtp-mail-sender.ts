import { createTransport } from 'nodemailer';
import type { MailSender } from '../common/adapters';

// Short enough that a request for a code fails before the app's 15 s timeout.
const TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 8000,
  socketTimeout: 10_000,
};

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS_MS });
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
