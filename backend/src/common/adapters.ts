import type { DestinationStream } from 'pino';
import type { Clock } from './clock';

export interface SmsMessage {
  to: string;
  text: string;
}

export interface MailMessage extends SmsMessage {
  subject: string;
}

export interface SmsSender {
  /** Resolves once the gateway has accepted `message`, and rejects otherwise. */
  sendSms(message: SmsMessage): Promise<void>;
}

export interface MailSender {
  /** Resolves once the mail server has accepted `message`, and rejects otherwise. */
  sendMail(message: MailMessage): Promise<void>;
}

export type Notify = (userId: string, kind: string, payload: unknown) => Promise<void> | void;

/** The server's connections to the outside. Each entry passes in its own. */
export abstract class Adapters {
  abstract readonly clock: Clock;
  abstract readonly mail: MailSender;
  /** Absent when no SMS gateway is configured. */
  abstract readonly sms?: SmsSender;
  abstract readonly notify?: Notify;
  /** Receives every logged error, already scrubbed of personal data. */
  abstract readonly reportError?: (error: Error) => void;
  /** Defaults to standard output. */
  abstract readonly logStream?: DestinationStream;
}
